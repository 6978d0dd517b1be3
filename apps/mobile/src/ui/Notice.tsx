import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useErrorText } from '../i18n/error-text';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { LeadingIcon, type IconName } from './Icon';
import { Row } from './layout';
import { TONE_COLORS, type Tone } from './palette';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({
  text,
  tone = 'primary',
  icon = 'information-outline',
  children,
}: NoticeProps): ReactElement {
  const { content } = TONE_COLORS[tone];
  const isUrgent = tone === 'urgent';
  return (
    <Card tone={tone}>
      <Row gap="md" align="flex-start">
        <LeadingIcon name={icon} color={content} />
        <AppText
          color={content}
          role={isUrgent ? 'alert' : undefined}
          aria-live={isUrgent ? 'polite' : undefined}
        >
          {text}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

/** Shows a failed request in the user's words, and nothing when `error` is unset. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const getErrorText = useErrorText();
  return error ? (
    <Notice tone="urgent" icon="alert-circle-outline" text={getErrorText(error)} />
  ) : null;
}

export function PermissionNotice({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="pending" icon="lock-outline" text={text}>
      <Button
        label={t('openSettings')}
        variant="outlined"
        onPress={() => void Linking.openSettings()}
      />
    </Notice>
  );
}
