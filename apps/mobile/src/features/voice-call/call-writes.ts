import type { SaveCallRequest, SavedCall } from '@steadykin/domain/voice-call';
import { defineOutboxWrite } from '../../sync/outbox';
import type { CallController } from './call-controller';

type CallRecord = SaveCallRequest & { id: string };

/** Queued, because a call can run with no network. */
export const saveCallWrite = defineOutboxWrite<CallRecord, SavedCall>({
  kind: 'voiceCall/saveCall',
  send: ({ id, ...data }, sendRequest) => sendRequest({ method: 'put', url: `/calls/${id}`, data }),
});

export function createCallRecord({ id, startedAtMs, durationSec }: CallController): CallRecord {
  return { id, startedAt: new Date(startedAtMs).toISOString(), durationSec };
}
