import type { SaveCallRequest, SavedCall } from '@steadykin/domain/voice-call';
import { defineOutboxWrite } from '../../sync/outbox';
import { chatApi } from '../chat/endpoints';
import type { CallController } from './call-controller';

type CallRecord = SaveCallRequest & { id: string };

/** Queued, because a call can run with no network. */
export const saveCallWrite = defineOutboxWrite<CallRecord, SavedCall>({
  kind: 'voiceCall/saveCall',
  send: ({ id, ...data }, sendRequest) => sendRequest({ method: 'put', url: `/calls/${id}`, data }),
  onSent(_record, { conversationId }, store) {
    if (conversationId) store.dispatch(chatApi.util.invalidateTags(['Conversations']));
  },
});

export function createCallRecord({ id, startedAtMs, durationSec }: CallController): CallRecord {
  return { id, startedAt: new Date(startedAtMs).toISOString(), durationSec };
}
