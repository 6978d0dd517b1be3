import {
  createRewordingRequest,
  formatLine,
  isAcceptableRewording,
  isRewordable,
  type LineKey,
} from '@steadykin/assistant/call';
import { collectCompletion } from '@steadykin/assistant/model';
import type { DialogueContext } from '@steadykin/domain/voice-call';
import { runWithTimeout } from '../../platform/audio-server-client';
import type { ServerContext } from '../../platform/context';
import type { SpeechSynthesizer } from '../../platform/speech-synthesis';

const REWORDING_TIMEOUT_MS = 2000;
const MAX_REMEMBERED_TEXT_COUNT = 3;

interface ReplySentence {
  lineKey: LineKey;
  text: string;
  audioUri?: string;
}

export interface ReplyWriter {
  /** Keeps the caller's latest words in memory, as context for the chat model. */
  rememberCallerText(text: string): void;
  /** Never rejects: the script and the phone's voice are the fallbacks. */
  writeSentences(
    lineKeys: LineKey[],
    isQuiet: boolean,
    signal: AbortSignal
  ): Promise<ReplySentence>[];
}

/** A model that fails is dropped for the rest of the call, so that it delays only one turn. */
export function createReplyWriter(
  context: ServerContext,
  dialogueContext: DialogueContext,
  initialSynthesizer: SpeechSynthesizer | undefined
): ReplyWriter {
  let { chatModel } = context;
  let synthesizer = initialSynthesizer;
  let callerTexts: string[] = [];

  async function rewordLine(
    lineKey: LineKey,
    turnSignal: AbortSignal
  ): Promise<string | undefined> {
    const model = chatModel;
    if (!model) return undefined;
    try {
      const request = createRewordingRequest(lineKey, callerTexts, dialogueContext);
      const completion = await runWithTimeout(REWORDING_TIMEOUT_MS, turnSignal, signal =>
        collectCompletion(model, { ...request, signal })
      );
      const text = completion.trim();
      return isAcceptableRewording(text, dialogueContext.language) ? text : undefined;
    } catch (error) {
      if (turnSignal.aborted) return undefined;
      context.logger.warn({ error }, 'call rewording failed');
      chatModel = undefined;
      return undefined;
    }
  }

  async function synthesizeText(text: string, signal: AbortSignal): Promise<string | undefined> {
    try {
      return await synthesizer?.synthesizeSpeech(text, signal);
    } catch (error) {
      if (signal.aborted) return undefined;
      context.logger.warn({ error }, 'speech synthesis failed');
      synthesizer = undefined;
      return undefined;
    }
  }

  return {
    rememberCallerText(text) {
      callerTexts = [...callerTexts, text].slice(-MAX_REMEMBERED_TEXT_COUNT);
    },
    writeSentences: (lineKeys, isQuiet, signal) =>
      lineKeys.map(async lineKey => {
        const rewording = isRewordable(lineKey) ? await rewordLine(lineKey, signal) : undefined;
        const text = rewording ?? formatLine(lineKey, dialogueContext);
        return {
          lineKey,
          text,
          audioUri: isQuiet ? undefined : await synthesizeText(text, signal),
        };
      }),
  };
}
