import escapeHtml from 'escape-html';

/** US Letter, in points. A page is fitted to its height. */
export const SHEET = { width: 612, height: 792 };

// A page is a point short of its sheet, or rounding would spill it onto a blank one.
const STYLE = `
  @page { size: ${SHEET.width}pt ${SHEET.height}pt; margin: 0 }
  body { margin: 0 }
  div { width: ${SHEET.width}pt; height: ${SHEET.height - 1}pt; overflow: hidden }
  div + div { break-before: page }
  div > svg { display: block; width: 100%; height: 100% }`;

/** HTML that prints each page's markup on a sheet of its own. */
export const printDocument = (title: string, pages: readonly string[]) =>
  `<!DOCTYPE html><html><head><meta charset="utf-8"><title>${escapeHtml(title)}</title>` +
  `<style>${STYLE}</style></head><body>${pages.join('')}</body></html>`;
