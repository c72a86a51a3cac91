import { createCanvas } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/lib/ink/page';
import { SHEET } from '@/lib/pdf/printDocument';

/**
 * Stands in for the print dialog, which a headless browser lacks. Call it before the app loads.
 * `printed` waits for the app to print, and `save` then makes the PDF as "Save as PDF" would.
 */
export async function printDialogOn(page: Page) {
  await page.addInitScript(() => {
    window.print = () => Object.assign(window.top, { printing: window });
  });
  const printed = () => page.waitForFunction(() => 'printing' in window, null, { timeout: 0 });

  async function save() {
    await printed();
    const { html, fileName } = await page.evaluate(() => {
      const { printing } = window;
      const job = { html: printing.document.documentElement.outerHTML, fileName: document.title };
      printing.dispatchEvent(new Event('afterprint'));
      delete window.printing;
      return job;
    });
    const preview = await page.context().newPage();
    await preview.setContent(`<!DOCTYPE html>${html}`);
    const bytes = await preview.pdf({ preferCSSPageSize: true });
    await preview.close();
    return { fileName, bytes, ...(await openPdf(bytes)) };
  }

  return { printed, save };
}

async function openPdf(bytes: Buffer) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  return {
    pageCount: pdf.numPages,

    /** The note's page on a sheet, as a canvas context with one pixel to the page unit. */
    async picture(number: number) {
      const scale = PAGE_HEIGHT / (SHEET.height - 1);
      const sheet = await pdf.getPage(number);
      const canvasContext = createCanvas(PAGE_WIDTH, PAGE_HEIGHT).getContext('2d');
      const viewport = sheet.getViewport({
        scale,
        offsetX: (PAGE_WIDTH - SHEET.width * scale) / 2,
      });
      await sheet.render({ canvasContext, viewport }).promise;
      return canvasContext;
    },
  };
}
