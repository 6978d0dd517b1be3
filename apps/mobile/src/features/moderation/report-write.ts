import type { CreateReportRequest } from '@steadykin/domain/moderation';
import { defineOutboxWrite, ignoreNotFound } from '../../sync/outbox';

export const reportWrite = defineOutboxWrite<CreateReportRequest, unknown>({
  kind: 'moderation/report',
  send: (data, sendRequest) =>
    sendRequest({ method: 'post', url: '/reports', data }).catch(ignoreNotFound),
});
