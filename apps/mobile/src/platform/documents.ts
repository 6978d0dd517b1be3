import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedDocument {
  uri: string;
  name: string;
  /** Undefined when the document's provider does not report it. */
  sizeBytes: number | undefined;
}

export interface DocumentUpload {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Files that the user chooses in the system's document picker. */
export interface Documents {
  /** Resolves to undefined when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | undefined>;
  readText(uri: string): Promise<string>;
  /** Streams the file as the body of a POST. Resolves for every HTTP status. */
  uploadDocument(uri: string, upload: DocumentUpload): Promise<{ status: number; body: string }>;
}

export const deviceDocuments: Documents = {
  async pickDocument(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
    return asset && { uri: asset.uri, name: asset.name, sizeBytes: asset.size };
  },
  readText: uri => new File(uri).text(),
  uploadDocument: (uri, { url, headers, signal, onProgress }) =>
    new File(uri).upload(url, {
      httpMethod: 'POST',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(1, totalBytes)),
    }),
};
