import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareLocalFile, shareMessage } from './share-sheet';

export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** The system share sheet. Cancelling it is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  /** Deletes the exports and PDFs that sharing left in the cache directory, and cached photos. */
  deleteCachedFiles(): Promise<void>;
}

export const deviceSharing: Sharing = {
  shareText: text => shareMessage(text),
  async shareTextFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareLocalFile(file.uri, mimeType);
  },
  async deleteCachedFiles() {
    for (const entry of Paths.cache.list()) {
      if (entry.name === 'Print' || /\.(json|csv|pdf)$/.test(entry.name)) entry.delete();
    }
    await Image.clearDiskCache();
  },
};
