import { MAX_MESSAGE_LENGTH } from '@steadykin/domain/chat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { selectIsOnline, selectIsSocketConnected } from '../../sync/connection';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { FieldError, TextField } from '../../ui/TextField';
import { MIN_TOUCH_TARGET, RADIUS, SPACING, TYPOGRAPHY } from '../../ui/tokens';
import { CrisisSupportLink } from '../crisis-support/CrisisSupportLink';
import { useGetMessageQuotaQuery } from './endpoints';
import { draftChanged } from './slices';

const MAX_LINE_COUNT = 4;
const LOW_QUOTA_COUNT = 5;

interface ComposerProps {
  draftKey: string;
  /** Shown as a bubble, so the field looks empty although its draft is still stored. */
  sendingText: string | undefined;
  isReplying: boolean;
  onSend(text: string): void;
  onStop(): void;
}

export function Composer({
  draftKey,
  sendingText,
  isReplying,
  onSend,
  onStop,
}: ComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const dispatch = useAppDispatch();
  const { navigate } = useNavigator();
  const { fontScale } = useWindowDimensions();
  const isOnline = useAppSelector(selectIsOnline);
  const isConnected = useAppSelector(selectIsSocketConnected);
  const draft = useAppSelector(state => state.chatDrafts[draftKey] ?? '');
  const remainingCount = useGetMessageQuotaQuery().data?.remainingCount ?? Infinity;
  const value = draft.trim() === sendingText ? '' : draft;
  const text = value.trim();
  const excessLength = text.length - MAX_MESSAGE_LENGTH;
  const maxHeight = MAX_LINE_COUNT * TYPOGRAPHY.body.lineHeight * fontScale + 2 * SPACING.md;

  function sendText(): void {
    Keyboard.dismiss();
    onSend(text);
  }

  return (
    <Column gap="xs">
      {!isConnected && (
        <Column gap="none">
          <AppText variant="caption" color="muted">
            {t(isOnline ? 'connecting' : 'offline')}
          </AppText>
          <CrisisSupportLink />
        </Column>
      )}
      {isConnected && remainingCount <= LOW_QUOTA_COUNT && (
        <AppText variant="caption" color="muted" isCentered>
          {t('remaining', { remainingCount })}
        </AppText>
      )}
      {excessLength > 0 && <FieldError text={t('tooLong', { excessLength })} />}
      <Row align="flex-end">
        <IconButton
          icon="phone-outline"
          variant="tonal"
          label={t('startCall')}
          onPress={() => navigate('VoiceCall')}
        />
        <Column grows>
          <TextField
            label={t('placeholder')}
            isLabelHidden
            placeholder={t('placeholder')}
            value={value}
            onChangeText={nextText => dispatch(draftChanged({ key: draftKey, text: nextText }))}
            multiline
            // Return adds a line, so an input method's half-composed text is never sent.
            submitBehavior="newline"
            style={{ minHeight: MIN_TOUCH_TARGET, maxHeight, borderRadius: RADIUS.pill }}
          />
        </Column>
        {isReplying ? (
          <IconButton icon="stop" variant="filled" label={t('stop')} onPress={onStop} />
        ) : (
          <IconButton
            icon="send"
            variant="filled"
            label={t('send')}
            isDisabled={!isConnected || text === '' || excessLength > 0}
            onPress={sendText}
          />
        )}
      </Row>
    </Column>
  );
}
