export interface Printable {
  title: string;
  /** Without an extension. */
  fileName: string;
  pageCount: number;
  /** The markup of one page. It throws if the user has cancelled. */
  page(index: number): Promise<string>;
}

export interface Printout {
  /** Shows the share sheet or the print dialog. */
  deliver(): Promise<void>;
  discard?(): void;
}

export interface Printer {
  prepare(note: Printable): Promise<Printout>;
}
