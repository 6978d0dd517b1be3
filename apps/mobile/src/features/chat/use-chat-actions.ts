import { useNavigation } from '@react-navigation/native';
import { detectCrisis } from '@steadykin/assistant/crisis';
import type { CrisisDetection } from '@steadykin/domain';
import { useRef, useState } from 'react';
import { createId } from '../../platform/ids';
import { toApiFailure } from '../../sync/http';
import { useAppDispatch, type AppThunk } from '../../sync/store-types';
import { useNavigator } from '../../ui/navigation';
import { requestReply, type ReplyOutcome } from './request-reply';
import { draftChanged, replyReplaced } from './slices';

export const NEW_CONVERSATION_KEY = 'new';

/** A message that the server has not stored. Its draft is kept until it has. */
interface UnsentMessage {
  id: string;
  text: string;
  crisis: CrisisDetection | null;
  isSending: boolean;
}

export interface ChatActions {
  unsentMessage: UnsentMessage | undefined;
  errorCode: string | undefined;
  sendMessage(text: string): Promise<void>;
  retryReply(messageId: string): Promise<void>;
  stopReply(): void;
}

export function useChatActions(conversationId: string, isNew: boolean): ChatActions {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { navigate } = useNavigator();
  const [unsentMessage, setUnsentMessage] = useState<UnsentMessage>();
  const [errorCode, setErrorCode] = useState<string>();
  const request = useRef({ isPending: false, isStopped: false });

  function submitMessage({ id, text }: UnsentMessage): AppThunk<Promise<ReplyOutcome>> {
    return async (_dispatch, getState, { socket, sendRequest }) => {
      try {
        if (isNew)
          await sendRequest({
            method: 'post',
            url: '/conversations',
            data: { id: conversationId },
          });
      } catch (error) {
        return { status: 'failed', errorCode: toApiFailure(error).code };
      }
      return requestReply(socket, conversationId, () => {
        socket.emit('chat:send', {
          conversationId,
          id,
          text,
          language: getState().preferences.language,
        });
        // Stop was pressed while the conversation was being created.
        if (request.current.isStopped) socket.emit('chat:stop', { conversationId });
      });
    };
  }

  function clearSentDraft(text: string): AppThunk {
    return (_dispatch, getState) => {
      const key = isNew ? NEW_CONVERSATION_KEY : conversationId;
      const draft = getState().chatDrafts[key] ?? '';
      dispatch(draftChanged({ key, text: '' }));
      if (draft.trim() !== text) dispatch(draftChanged({ key: conversationId, text: draft }));
    };
  }

  async function runRequest(thunk: AppThunk<Promise<ReplyOutcome>>): Promise<ReplyOutcome> {
    request.current = { isPending: true, isStopped: false };
    setErrorCode(undefined);
    const outcome = await dispatch(thunk);
    request.current.isPending = false;
    if (outcome.status === 'failed') setErrorCode(outcome.errorCode);
    return outcome;
  }

  return {
    unsentMessage,
    errorCode,
    async sendMessage(text) {
      if (request.current.isPending) return;
      // Sending the same text again reuses its id, in case only the acknowledgement was lost.
      const message = {
        id: unsentMessage?.text === text ? unsentMessage.id : createId(),
        text,
        crisis: detectCrisis(text),
        isSending: true,
      };
      setUnsentMessage(message);
      const { status } = await runRequest(submitMessage(message));
      setUnsentMessage(status === 'started' ? undefined : { ...message, isSending: false });
      if (status === 'limited' && message.crisis?.level !== 'alert')
        navigate('Paywall', { reason: 'message_limit' });
      if (status !== 'started') return;
      dispatch(clearSentDraft(text));
      navigation.setParams({ id: conversationId } as never);
    },
    async retryReply(messageId) {
      if (request.current.isPending) return;
      const { status } = await runRequest((_dispatch, _getState, { socket }) =>
        requestReply(socket, conversationId, () =>
          socket.emit('chat:retry', { conversationId, messageId })
        )
      );
      if (status === 'started') dispatch(replyReplaced(messageId));
    },
    stopReply() {
      request.current.isStopped = true;
      dispatch(
        (_dispatch, _getState, { socket }) => void socket.emit('chat:stop', { conversationId })
      );
    },
  };
}
