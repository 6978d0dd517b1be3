import { deviceDocuments, type Documents } from '@steadykin/mobile/src/platform/documents';
import axios from 'axios';

export const browserDocuments: Documents = {
  pickDocument: deviceDocuments.pickDocument,
  readText: async uri => (await fetch(uri)).text(),
  async uploadDocument(uri, { url, headers, signal, onProgress }) {
    const { status, data } = await axios.post<string>(url, await (await fetch(uri)).blob(), {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
    return { status, body: data };
  },
};
