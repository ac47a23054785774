export interface Printable {
  /** Of the PDF, without its extension. */
  name: string;
  /** A whole document, which sets its own A4 margins in `@page`. */
  html: string;
  /** The same margin, for a system that ignores `@page`. */
  marginPt: number;
}

/** Makes an A4 PDF and lets the user send, keep or print it. */
export type SharePdf = (document: Printable) => Promise<void>;
