import type { CardProcessor } from './card-processor';
import type { ServerContext } from './context';
import type { FeedFetchPolicy } from './feed-fetch-policy';
import type { Mailer } from './mailer';
import type { PushSender } from './push-sender';
import type { ReceiptVerifier } from './receipt-verifier';
import type { SmsSender } from './sms-sender';
import type { TranscriptionPolicy } from './transcription';
import type { Translator } from './translator';

/** What an entry point injects. A feature whose service is absent refuses; it never succeeds. */
export interface ServerServices {
  mailer: Mailer;
  smsSender?: SmsSender;
  receiptVerifier?: ReceiptVerifier;
  cardProcessor?: CardProcessor;
  pushSender?: PushSender;
  /** Used when no chat server is configured. */
  translator?: Translator;
  feedFetchPolicy?: FeedFetchPolicy;
  transcriptionPolicy?: TranscriptionPolicy;
}

export function getCapabilities({
  config,
  services,
  chatModel,
}: ServerContext): Record<string, boolean> {
  return {
    chatModel: Boolean(chatModel),
    translation: Boolean(chatModel ?? services.translator),
    transcription: Boolean(config.STEADYKIN_TRANSCRIPTION_URL),
    speech: Boolean(config.STEADYKIN_SPEECH_URL),
    sms: Boolean(services.smsSender),
    subscriptions: Boolean(services.receiptVerifier),
    cardPayments: Boolean(services.cardProcessor),
    push: Boolean(services.pushSender),
  };
}
