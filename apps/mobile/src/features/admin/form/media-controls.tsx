import { parseCaptions } from '@steadykin/domain/videos';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/format';
import { useServices } from '../../../platform/services';
import { Button, IconButton } from '../../../ui/Button';
import { ListRow, RowGroup } from '../../../ui/ListRow';
import { PhotoField } from '../../../ui/PhotoField';
import { FieldError } from '../../../ui/TextField';
import { uploadImage } from '../transfers';
import { UploadStatus, useUpload, type UploadState } from '../upload-state';
import { FieldFrame } from './basic-controls';
import type { ControlProps } from './field-text';
import { useDraftFormContext } from './use-draft-form';

const VIDEO_MIME_TYPES = ['video/mp4', 'video/quicktime'];
// Phones report no common MIME type for .vtt and .srt files.
const ANY_MIME_TYPE = ['*/*'];
const MAX_CAPTION_FILE_BYTES = 400_000;

/** An upload that blocks saving while it runs. */
function useFieldUpload(): UploadState {
  const { trackUpload } = useDraftFormContext();
  const upload = useUpload();
  const isUploading = upload.fraction !== undefined;
  useEffect(() => (isUploading ? trackUpload() : undefined), [isUploading, trackUpload]);
  return upload;
}

export function VideoControl({ onChange, ...control }: ControlProps<string>): ReactElement {
  const { t } = useTranslation('admin');
  const { form, addUpload } = useDraftFormContext();
  const duration = useController({ control: form.control, name: 'durationSec' }).field;
  const upload = useFieldUpload();
  const [fileName, setFileName] = useState<string>();

  async function pickVideo(): Promise<void> {
    const result = await upload.pickAndUpload('video', VIDEO_MIME_TYPES);
    if (!result) return;
    setFileName(result.fileName);
    addUpload(result);
    onChange(result.key);
    duration.onChange(result.durationSec ?? null);
  }

  return (
    <FieldFrame control={control} hasLabel>
      {control.value ? (
        <RowGroup>
          <ListRow
            icon="movie-check-outline"
            tone="correct"
            title={t('upload.videoReady')}
            description={fileName}
          />
        </RowGroup>
      ) : null}
      <UploadStatus upload={upload} />
      {upload.fraction === undefined && (
        <Button
          variant="outlined"
          icon="upload"
          label={t(control.value ? 'upload.replaceVideo' : 'upload.chooseVideo')}
          onPress={() => void pickVideo()}
        />
      )}
    </FieldFrame>
  );
}

export function ImageControl({ onChange, ...control }: ControlProps<string>): ReactElement {
  const { mediaUrls, addUpload } = useDraftFormContext();
  const upload = useFieldUpload();

  async function changeImage(dataUri: string | null): Promise<void> {
    if (!dataUri) return onChange(null);
    const result = await upload.startUpload(controls => uploadImage(dataUri, controls));
    if (!result) return;
    addUpload(result);
    onChange(result.key);
  }

  return (
    <FieldFrame control={control} hasLabel>
      <UploadStatus upload={upload} />
      {upload.fraction === undefined && (
        <PhotoField
          value={mediaUrls[control.value ?? ''] ?? null}
          onChange={dataUri => void changeImage(dataUri)}
        />
      )}
    </FieldFrame>
  );
}

export function CaptionsControl({ onChange, ...control }: ControlProps<string>): ReactElement {
  const { t } = useTranslation('admin');
  const { documents } = useServices();
  const { formatNumber } = useFormatters();
  const [isRefused, setIsRefused] = useState(false);
  const cues = useMemo(() => parseCaptions(control.value ?? ''), [control.value]);

  async function pickCaptions(): Promise<void> {
    const file = await documents.pickDocument(ANY_MIME_TYPE).catch(() => setIsRefused(true));
    if (!file) return;
    const text =
      (file.sizeBytes ?? 0) > MAX_CAPTION_FILE_BYTES
        ? ''
        : await documents.readText(file.uri).catch(() => '');
    // Decoding another encoding as UTF-8 turns accented letters into U+FFFD.
    const isReadable = parseCaptions(text).length > 0 && !text.includes('\uFFFD');
    setIsRefused(!isReadable);
    if (isReadable) onChange(text);
  }

  return (
    <FieldFrame control={control} hasLabel>
      {control.value ? (
        <RowGroup>
          <ListRow
            icon="closed-caption-outline"
            tone="correct"
            title={t('upload.cueCount', { number: formatNumber(cues.length) })}
            description={cues[0]?.text}
            trailing={
              <IconButton
                icon="close"
                label={t('form.remove', { name: control.label })}
                onPress={() => onChange('')}
              />
            }
          />
        </RowGroup>
      ) : (
        <Button
          variant="outlined"
          icon="closed-caption-outline"
          label={t('upload.chooseCaptions')}
          onPress={() => void pickCaptions()}
        />
      )}
      {isRefused && <FieldError text={t('upload.badCaptions')} />}
    </FieldFrame>
  );
}
