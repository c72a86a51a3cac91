import { PDFDocument } from '@cantoo/pdf-lib';
import { printDocument } from '@/lib/pdf/printDocument';
import type { Printable } from './Printer';

/** Characters of markup to a part: a few dense pages. */
const PART_LENGTH = 2_000_000;

/**
 * Prints a note a few pages at a time and joins the results. Both systems render on the main
 * thread from one string, and a long note's would run to a hundred megabytes.
 */
export async function printInParts(
  { title, pageCount, page }: Printable,
  print: (html: string) => Promise<Uint8Array>
) {
  const whole = await PDFDocument.create({ updateMetadata: false });
  whole.setTitle(title);

  for (let next = 0; next < pageCount;) {
    const pages = [];
    for (let length = 0; length < PART_LENGTH && next < pageCount; next++) {
      const markup = await page(next);
      pages.push(markup);
      length += markup.length;
    }
    const part = await PDFDocument.load(await print(printDocument(title, pages)));
    // One sheet over is a blank at the end. Any other count means that pages were split or lost.
    const over = part.getPageCount() - pages.length;
    if (over !== 0 && over !== 1)
      throw new Error(`${pages.length} pages were printed on ${part.getPageCount()} sheets`);
    for (const sheet of await whole.copyPages(part, [...pages.keys()])) whole.addPage(sheet);
  }
  return whole.save();
}
