import type { Message } from '@steadykin/domain/chat';
import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform/services';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { stripMarkdown } from '../../ui/Markdown';
import { useToast } from '../../ui/toast';
import { ReportSheet } from '../moderation/ReportSheet';

export function ReplyActions({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation('chat');
  const { textToSpeech } = useServices();
  const showToast = useToast();
  const [isSpeaking, setIsSpeaking] = useState(false);
  const [isReporting, setIsReporting] = useState(false);

  useEffect(
    () => (isSpeaking ? () => void textToSpeech.stopSpeaking() : undefined),
    [isSpeaking, textToSpeech]
  );

  async function toggleSpeech(): Promise<void> {
    setIsSpeaking(!isSpeaking);
    if (isSpeaking) return;
    await textToSpeech.speakText(stripMarkdown(message.text), message.language);
    setIsSpeaking(false);
  }

  async function copyText(): Promise<void> {
    await setStringAsync(stripMarkdown(message.text));
    showToast(t('copied'));
  }

  return (
    <Row gap="none">
      <IconButton icon="content-copy" label={t('copy')} onPress={copyText} />
      <IconButton
        icon={isSpeaking ? 'volume-off' : 'volume-high'}
        label={t(isSpeaking ? 'stopReading' : 'readAloud')}
        onPress={toggleSpeech}
      />
      <IconButton icon="flag-outline" label={t('report')} onPress={() => setIsReporting(true)} />
      {message.origin && (
        <AppText variant="caption" color="muted">
          {t(`origins.${message.origin}`)}
        </AppText>
      )}
      {isReporting && (
        <ReportSheet
          targetType="message"
          targetId={message.id}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Row>
  );
}
