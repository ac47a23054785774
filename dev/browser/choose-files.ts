type InputOptions = Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>>;

/** Opens the browser's file chooser. There are no files if it is cancelled. */
export const chooseFiles = (options: InputOptions = {}) =>
  new Promise<File[]>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' }, options);
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
