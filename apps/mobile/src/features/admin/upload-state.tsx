import type { DocumentKind, Upload } from '@steadykin/domain/admin';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/error-text';
import { useFormatters } from '../../i18n/format';
import { useServices } from '../../platform/services';
import { useAppDispatch, type AppThunk } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { FieldError } from '../../ui/TextField';
import { createRefusal, uploadDocument, type UploadControls } from './transfers';

export interface UploadState {
  /** Undefined while no upload runs. */
  fraction: number | undefined;
  error: unknown;
  /** Resolves to undefined when the upload fails or is cancelled. */
  startUpload(
    createThunk: (controls: UploadControls) => AppThunk<Promise<Upload>>
  ): Promise<Upload | undefined>;
  /** Opens the document picker, and uploads the chosen file. */
  pickAndUpload(
    kind: DocumentKind,
    mimeTypes: string[]
  ): Promise<(Upload & { fileName: string }) | undefined>;
  cancelUpload(): void;
}

export function useUpload(): UploadState {
  const dispatch = useAppDispatch();
  const { documents } = useServices();
  const [fraction, setFraction] = useState<number>();
  const [error, setError] = useState<unknown>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const startUpload: UploadState['startUpload'] = async createThunk => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setError(undefined);
    setFraction(0);
    // A progress event that arrives after the end must not show the bar again.
    const onProgress = (value: number): void =>
      setFraction(current => (current === undefined ? undefined : value));
    const upload = await dispatch(createThunk({ signal, onProgress })).catch((failure: unknown) => {
      if (!signal.aborted) setError(failure);
      return undefined;
    });
    setFraction(undefined);
    return upload;
  };

  return {
    fraction,
    error,
    startUpload,
    cancelUpload: () => controllerRef.current?.abort(),
    async pickAndUpload(kind, mimeTypes) {
      const file = await documents
        .pickDocument(mimeTypes)
        .catch(() => setError(createRefusal('unreadable_document')));
      if (!file) return undefined;
      const upload = await startUpload(controls => uploadDocument(kind, file, controls));
      return upload && { ...upload, fileName: file.name };
    },
  };
}

export function UploadStatus({
  upload: { fraction, error, cancelUpload },
}: {
  upload: UploadState;
}): ReactElement | null {
  const { t } = useTranslation(['admin', 'common']);
  const { formatPercent } = useFormatters();
  const getErrorText = useErrorText();
  if (error) return <FieldError text={getErrorText(error)} />;
  if (fraction === undefined) return null;
  const label = t('upload.progress', { percent: formatPercent(fraction) });
  return (
    <Column gap="xs">
      <Row isSpaced>
        <AppText variant="label">{label}</AppText>
        <Button variant="text" label={t('common:cancel')} onPress={cancelUpload} />
      </Row>
      <ProgressBar fraction={fraction} label={label} />
    </Column>
  );
}
