import { errorResponseSchema } from '@steadykin/domain';
import {
  MAX_UPLOAD_BYTES,
  uploadSchema,
  type DocumentKind,
  type SheetType,
  type Upload,
} from '@steadykin/domain/admin';
import type { DocumentUpload, PickedDocument } from '../../platform/documents';
import type { ApiFailure } from '../../sync/http';
import type { AppThunk } from '../../sync/store-types';

const TRANSFER_TIMEOUT_MS = 5 * 60 * 1000;

export type UploadControls = Pick<DocumentUpload, 'signal' | 'onProgress'>;

export function createRefusal(code: string, status = 400): ApiFailure {
  return { kind: 'server', status, code, isRetryable: false };
}

export function uploadDocument(
  kind: DocumentKind,
  { uri, sizeBytes = 0 }: PickedDocument,
  controls: UploadControls
): AppThunk<Promise<Upload>> {
  return async (_dispatch, getState, { services }) => {
    if (sizeBytes > MAX_UPLOAD_BYTES[kind]) throw createRefusal(`${kind}_too_large`, 413);
    const { status, body } = await services.documents
      .uploadDocument(uri, {
        url: `${services.apiUrl}/api/admin/uploads/${kind}`,
        headers: {
          Authorization: `Bearer ${getState().session.token}`,
          'Content-Type': 'application/octet-stream',
        },
        ...controls,
      })
      .catch(() =>
        Promise.reject<never>({
          kind: 'network',
          code: 'network',
          isRetryable: true,
        } satisfies ApiFailure)
      );
    // A proxy can answer 413 too, with a body that is not JSON.
    if (status === 413) throw createRefusal(`${kind}_too_large`, status);
    const response: unknown = JSON.parse(body);
    if (status !== 201) throw createRefusal(errorResponseSchema.parse(response).error.code, status);
    return uploadSchema.parse(response);
  };
}

export function uploadImage(
  dataUri: string,
  { signal, onProgress }: UploadControls
): AppThunk<Promise<Upload>> {
  return (_dispatch, _getState, { sendRequest }) =>
    sendRequest({
      method: 'post',
      url: '/admin/uploads/image',
      data: { dataUri },
      timeout: TRANSFER_TIMEOUT_MS,
      signal,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
}

export function shareExport(type: SheetType): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { sendRequest, services }) => {
    const text = await sendRequest<string>({
      url: `/admin/sheets/${type}`,
      responseType: 'text',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    // Decoding can drop the byte order mark, without which Excel misreads UTF-8.
    const content = text.replace(/^\uFEFF?/, '\uFEFF');
    await services.sharing.shareTextFile({
      fileName: `steadykin-${type}.csv`,
      mimeType: 'text/csv',
      content,
    });
  };
}
