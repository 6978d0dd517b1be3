import type { GuideReference, Message } from '@steadykin/domain/chat';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { Markdown, stripMarkdown } from '../../ui/Markdown';
import { useNavigator } from '../../ui/navigation';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { CrisisSupportLink } from '../crisis-support/CrisisSupportLink';
import { ReplyActions } from './ReplyActions';

function SourceLink({ source }: { source: GuideReference }): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { navigate } = useNavigator();
  const label = t('source', { title: source.title });
  return (
    <Touchable
      role="link"
      label={label}
      onPress={() => navigate('Guide', { id: source.id })}
      style={styles.source}
    >
      <Icon name="book-open-page-variant-outline" size={20} color="primary" />
      <AppText variant="label" style={{ flex: 1 }}>
        {label}
      </AppText>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

function useCompletionAnnouncement({ status, text }: Message): void {
  const previousStatus = useRef(status);
  useEffect(() => {
    if (previousStatus.current === 'streaming' && status === 'complete')
      AccessibilityInfo.announceForAccessibility(stripMarkdown(text));
    previousStatus.current = status;
  }, [status, text]);
}

export const ReplyBubble = memo(function ReplyBubble({
  message,
}: {
  message: Message;
}): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const streamedText = useAppSelector(state => state.liveChat.streamedText[message.id]);
  useCompletionAnnouncement(message);
  const { status } = message;
  const isStreaming = status === 'streaming';
  const text = status === 'complete' ? message.text : (streamedText ?? message.text);

  return (
    <Column gap="none">
      <Column gap="sm" style={styles.bubble}>
        {text !== '' && <Markdown text={text} isPartial={status !== 'complete'} />}
        {isStreaming && text === '' && <AppText color="muted">{t('thinking')}</AppText>}
        {status === 'failed' && (
          <AppText variant="label" color="urgent" role="alert">
            {t('failed')}
          </AppText>
        )}
        {status === 'stopped' && (
          <AppText variant="label" color="muted">
            {t('stopped')}
          </AppText>
        )}
        {message.sources.map(source => (
          <SourceLink key={source.id} source={source} />
        ))}
      </Column>
      {!isStreaming && text !== '' && <ReplyActions message={message} />}
      {!isStreaming && message.showsCrisisLink && <CrisisSupportLink />}
    </Column>
  );
});

const useStyles = createStyles(colors => ({
  bubble: {
    width: '95%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceVariant,
  },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surface,
  },
}));
