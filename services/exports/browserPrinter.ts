import { printDocument } from '@/lib/pdf/printDocument';
import type { Printer } from './Printer';

/** expo-print would print the app's own window, so the document goes into a hidden frame. */
async function hiddenFrame(html: string) {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  return frame;
}

export const browserPrinter: Printer = {
  async prepare({ title, fileName, pageCount, page }) {
    const frame = await hiddenFrame(printDocument(title, []));
    try {
      for (let index = 0; index < pageCount; index++)
        frame.contentDocument?.body.insertAdjacentHTML('beforeend', await page(index));
    } catch (error) {
      frame.remove();
      throw error;
    }
    return {
      discard: () => frame.remove(),
      async deliver() {
        // "Save as PDF" names the file after the tab.
        const tabTitle = document.title;
        document.title = fileName;
        frame.contentWindow?.addEventListener('afterprint', () => {
          document.title = tabTitle;
          frame.remove();
        });
        frame.contentWindow?.print();
      },
    };
  },
};
