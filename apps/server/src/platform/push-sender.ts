import type { PushMessage } from '@steadykin/domain/notifications';

/** Delivers a message to one device through the operator's push service. */
export interface PushSender {
  /** `unregistered` deletes the token. A rejection is logged, and the message is not sent again. */
  sendMessage(token: string, message: PushMessage): Promise<'sent' | 'unregistered'>;
}
