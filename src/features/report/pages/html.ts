export interface Html {
  markup: string;
}

export type Content = Html | string | number | null | undefined | false | readonly Content[];

function markupOf(content: Content): string {
  if (typeof content === 'number') return String(content);
  if (!content) return '';
  if (typeof content === 'string')
    return content.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

  return 'markup' in content ? content.markup : content.map(markupOf).join('');
}

/** Escapes every text that is put in, so that a food's name can never become markup. */
export const html = (parts: TemplateStringsArray, ...contents: Content[]): Html => ({
  markup: parts
    .map((part, index) => part.replace(/\s+/g, ' ') + markupOf(contents[index]))
    .join(''),
});

/** Figures, after their name. */
export const row = ([name, ...cells]: readonly Content[]) =>
  html`<tr>
    <th scope="row">${name}</th>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;

/** Without rows it is nothing. */
export const table = (headings: readonly Content[], rows: readonly Html[]) =>
  rows.length > 0 &&
  html`<table>
    <thead>
      <tr>
        ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;

export const section = (title: string, ...contents: Content[]) =>
  markupOf(contents) !== '' &&
  html`<section>
    <h2>${title}</h2>
    ${contents}
  </section>`;

export const note = (text: string) => html`<p class="note">${text}</p>`;
