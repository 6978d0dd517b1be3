import { skipToken } from '@reduxjs/toolkit/query';
import type { Message } from '@steadykin/domain/chat';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateErrorCode } from '../../i18n/error-text';
import { createId } from '../../platform/ids';
import { selectIsSocketConnected } from '../../sync/connection';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { useRouteParams } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { FieldError } from '../../ui/TextField';
import { SPACING } from '../../ui/tokens';
import { useIsolatedText } from '../../ui/use-isolated-text';
import { CrisisAlertCard } from '../crisis-support/CrisisAlertCard';
import { Composer } from './Composer';
import { useGetConversationQuery } from './endpoints';
import { ReplyBubble } from './ReplyBubble';
import { draftChanged } from './slices';
import { StarterQuestions } from './StarterQuestions';
import { SuggestionChips } from './SuggestionChips';
import { ThreadScrollView } from './ThreadScrollView';
import { NEW_CONVERSATION_KEY, useChatActions } from './use-chat-actions';
import { useDraftCrisis } from './use-draft-crisis';
import { useThread } from './use-thread';
import { UserBubble } from './UserBubble';

function renderMessage(message: Message): ReactElement {
  return message.sender === 'user' ? (
    <UserBubble key={message.id} message={message} />
  ) : (
    <ReplyBubble key={message.id} message={message} />
  );
}

function ConversationView({
  conversationId,
  isNew,
}: {
  conversationId: string;
  isNew: boolean;
}): ReactElement {
  const { t, i18n } = useTranslation(['chat', 'common']);
  const isConnected = useAppSelector(selectIsSocketConnected);
  const conversation = useGetConversationQuery(isNew ? skipToken : conversationId).currentData;
  const title = useIsolatedText(conversation?.title ?? '');
  const thread = useThread(conversationId, isNew);
  const { unsentMessage, errorCode, sendMessage, retryReply, stopReply } = useChatActions(
    conversationId,
    isNew
  );
  const draftKey = isNew ? NEW_CONVERSATION_KEY : conversationId;
  const draftCrisis = useDraftCrisis(draftKey, !isConnected);

  const messages = thread.currentData ?? [];
  const isUnsentStored = messages.some(message => message.id === unsentMessage?.id);
  const sendingMessage = unsentMessage?.isSending && !isUnsentStored ? unsentMessage : undefined;
  const unsentCrisis =
    draftCrisis ?? (unsentMessage && !unsentMessage.isSending ? unsentMessage.crisis : null);
  const lastMessage = sendingMessage ? undefined : messages.at(-1);
  const isRetryable = lastMessage?.status === 'failed' || lastMessage?.status === 'stopped';
  const lastQuestionIndex = Math.max(
    0,
    messages.map(message => message.sender).lastIndexOf('user')
  );
  const exchangeIndex = sendingMessage || unsentCrisis ? messages.length : lastQuestionIndex;

  return (
    <Screen
      title={title || t('newChat')}
      isScrollable={false}
      footer={
        <Composer
          draftKey={draftKey}
          sendingText={unsentMessage?.isSending ? unsentMessage.text : undefined}
          isReplying={Boolean(sendingMessage) || lastMessage?.status === 'streaming'}
          onSend={sendMessage}
          onStop={stopReply}
        />
      }
    >
      <Row
        style={{
          justifyContent: 'center',
          paddingHorizontal: SPACING.lg,
          paddingBottom: SPACING.sm,
        }}
      >
        <Icon name="information-outline" size={18} color="muted" />
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
          {t('notice')}
        </AppText>
      </Row>
      <ThreadScrollView
        exchangeKey={
          unsentCrisis ? unsentCrisis.kind : (sendingMessage ?? messages[exchangeIndex])?.id
        }
        earlierContent={
          <>
            {thread.loadEarlier && (
              <Button variant="text" label={t('showEarlier')} onPress={thread.loadEarlier} />
            )}
            <QueryView query={thread}>
              {() => messages.slice(0, exchangeIndex).map(renderMessage)}
            </QueryView>
          </>
        }
        latestExchange={
          <>
            {thread.currentData?.length === 0 && !sendingMessage && !unsentCrisis && (
              <StarterQuestions isDisabled={!isConnected} onSelect={sendMessage} />
            )}
            {messages.slice(exchangeIndex).map(renderMessage)}
            {sendingMessage && <UserBubble message={sendingMessage} />}
            {unsentCrisis && <CrisisAlertCard detection={unsentCrisis} />}
            {isRetryable && (
              <Button
                variant="tonal"
                icon="refresh"
                label={t('common:retry')}
                isDisabled={!isConnected}
                onPress={() => retryReply(lastMessage.id)}
                style={{ alignSelf: 'flex-start' }}
              />
            )}
            {lastMessage && !unsentCrisis && (
              <SuggestionChips
                questions={lastMessage.followUps}
                isDisabled={!isConnected}
                onSelect={sendMessage}
              />
            )}
          </>
        }
      />
      {errorCode && (
        <Row style={{ paddingHorizontal: SPACING.lg }}>
          <FieldError text={translateErrorCode(i18n, errorCode)} />
        </Row>
      )}
    </Screen>
  );
}

export function ConversationScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { id, draft } = useRouteParams<'Conversation'>() ?? {};
  const [newId] = useState(createId);
  useEffect(() => {
    if (draft) dispatch(draftChanged({ key: NEW_CONVERSATION_KEY, text: draft }));
  }, [draft, dispatch]);
  return <ConversationView key={id ?? newId} conversationId={id ?? newId} isNew={!id} />;
}
