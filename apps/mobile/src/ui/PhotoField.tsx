import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../platform/photo-picker';
import { useServices } from '../platform/services';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './layout';
import { PermissionNotice } from './Notice';
import { FieldError } from './TextField';
import { createStyles } from './theme';
import { RADIUS } from './tokens';

const DEFAULT_MAX_EDGE_PX = 1280;
// Keeps a queued write small enough to send on a slow connection.
const MAX_DATA_URI_LENGTH = 1_800_000;

interface PhotoFieldProps {
  /** A data URI or the URL of a stored photo. */
  value: string | null;
  /** Receives a data URI, or null when the photo is removed. */
  onChange(dataUri: string | null): void;
  maxEdgePx?: number;
  label?: string;
}

export function PhotoField({
  value,
  onChange,
  maxEdgePx = DEFAULT_MAX_EDGE_PX,
  label,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { photoPicker } = useServices();
  const [failure, setFailure] = useState<'denied' | 'failed' | 'tooLarge'>();

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setFailure(undefined);
    const result = await photoPicker
      .pickPhoto(source, maxEdgePx)
      .catch(() => ({ status: 'failed' as const }));
    if (result.status === 'cancelled') return;
    if (result.status !== 'picked') setFailure(result.status);
    else if (result.dataUri.length > MAX_DATA_URI_LENGTH) setFailure('tooLarge');
    else onChange(result.dataUri);
  }

  const labelText = label ? <AppText variant="label">{label}</AppText> : null;
  if (value) {
    return (
      <Column gap="xs" align="flex-start">
        {labelText}
        <Image
          source={{ uri: value }}
          contentFit="contain"
          accessible
          accessibilityLabel={label ?? t('photo.preview')}
          style={styles.preview}
        />
        <Button
          label={t('photo.remove')}
          icon="close"
          variant="text"
          onPress={() => onChange(null)}
        />
      </Column>
    );
  }
  return (
    <Column gap="sm">
      {labelText}
      <Row wraps>
        <Button
          label={t('photo.choose')}
          icon="image-outline"
          variant="outlined"
          onPress={() => void pickPhoto('library')}
          style={{ flexGrow: 1 }}
        />
        <Button
          label={t('photo.take')}
          icon="camera-outline"
          variant="outlined"
          onPress={() => void pickPhoto('camera')}
          style={{ flexGrow: 1 }}
        />
      </Row>
      {failure === 'denied' && <PermissionNotice text={t('photo.denied')} />}
      {failure === 'failed' && <FieldError text={t('errors.invalid_photo')} />}
      {failure === 'tooLarge' && <FieldError text={t('errors.photo_too_large')} />}
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  preview: {
    width: '100%',
    height: 200,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
