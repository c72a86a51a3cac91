import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { SHEET } from '@/lib/pdf/printDocument';
import { createOutgoingFile } from './outbox';
import type { Printer } from './Printer';

async function print(html: string) {
  const file = new File((await printToFileAsync({ html, ...SHEET })).uri);
  return file.bytes().finally(() => file.delete());
}

export const tabletPrinter: Printer = {
  async prepare(note) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- keeps the PDF library out of the app's start
    const { printInParts }: typeof import('./printInParts') = require('./printInParts');
    const pdf = await printInParts(note, print);
    return {
      deliver() {
        const file = createOutgoingFile(note.fileName, 'pdf');
        file.append(pdf);
        return file.deliver();
      },
    };
  },
};
