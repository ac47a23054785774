import type { SharePdf } from '../../src/platform/printer/printer';

/** The browser's print dialog, which can save a PDF, stands in for the share sheet. */
export const browserSharePdf: SharePdf = async ({ name, html }) => {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: name });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((onload) => document.body.append(Object.assign(frame, { onload })));

  // The page's title becomes the file's name.
  const { title } = document;
  document.title = name;

  frame.contentWindow?.addEventListener('afterprint', () => {
    document.title = title;
    frame.remove();
  });
  frame.contentWindow?.print();
};
