import { printAsync, printToFileAsync } from 'expo-print';
import { shareLocalFile } from './share-sheet';

export interface DocumentPrinter {
  printHtml(html: string): Promise<void>;
  shareHtmlAsPdf(html: string): Promise<void>;
}

export const devicePrinter: DocumentPrinter = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
  async shareHtmlAsPdf(html) {
    const { uri } = await printToFileAsync({ html });
    await shareLocalFile(uri, 'application/pdf');
  },
};
