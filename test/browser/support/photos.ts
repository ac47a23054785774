/** A blank JPEG of that size, with a comment in its header where a camera would put a location. */
export async function pictureOf(app, width, height) {
  const url = await app.page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL('image/jpeg'),
    { width, height },
  );
  const jpeg = Buffer.from(url.split(',')[1], 'base64');
  const comment = Buffer.from('\xff\xfe\x00\x0dGPSLatitude', 'latin1');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), comment, jpeg.subarray(2)]);

  return { name: 'picture.jpg', mimeType: 'image/jpeg', buffer };
}

export async function choosePhotos(app, ...files) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('Choose a photo'),
  ]);
  await chooser.setFiles(files);
}

/** What the files in the photo folder really hold. */
export const storedPhotos = (app) =>
  app.page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('photos');

    return Array.fromAsync(folder.values(), async (handle) => {
      const file = await handle.getFile();
      const { width, height } = await createImageBitmap(file);
      return { width, height, hasLocation: (await file.text()).includes('GPSLatitude') };
    });
  });
