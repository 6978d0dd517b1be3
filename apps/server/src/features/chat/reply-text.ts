import { setTimeout as sleep } from 'node:timers/promises';
import type { ChatModel, ChatRequest, ChatTurn } from '@steadykin/assistant/model';
import {
  buildReplyRequest,
  getPhrases,
  type ReplyPlan,
  type ReplyRequest,
} from '@steadykin/assistant/replies';
import { createOutputFilter, mentionsUnsafeTreatment } from '@steadykin/assistant/safety';
import type { ServerContext } from '../../platform/context';
import { summarizeJournalPatterns } from '../journal/pattern-summary';
import type { MessageRow } from './messages';

// Paces a guide reply so that it arrives word by word, as a model's does.
const GUIDE_WORD_INTERVAL_MS = 10;
const WORD = /\p{Script=Han}{1,3}|[^\s\p{Script=Han}]+\s*|\s+/gu;
// Longer than the name of any unsafe treatment, which can span several deltas.
const TREATMENT_WINDOW_LENGTH = 32;

export type ReplyOrigin = 'model' | 'guide';

interface ReplyOutput {
  signal: AbortSignal;
  sendDelta(text: string, origin: ReplyOrigin): void;
}

/** A process that lags sends all words that are due as one delta. */
async function streamGuideText(text: string, { signal, sendDelta }: ReplyOutput): Promise<void> {
  const words = text.match(WORD) ?? [];
  const startMs = performance.now();
  let sentCount = 0;
  while (sentCount < words.length) {
    signal.throwIfAborted();
    const dueCount = Math.floor((performance.now() - startMs) / GUIDE_WORD_INTERVAL_MS);
    const endIndex = Math.max(dueCount, sentCount + 1);
    sendDelta(words.slice(sentCount, endIndex).join(''), 'guide');
    sentCount = endIndex;
    await sleep(GUIDE_WORD_INTERVAL_MS);
  }
}

/** Filters the model's output, and ends it with a warning if it brings up an unsafe treatment. */
async function streamModelText(
  model: ChatModel,
  request: ChatRequest,
  language: string,
  sendText: (text: string) => void
): Promise<void> {
  const phrases = getPhrases(language);
  const filter = createOutputFilter({
    phoneNumber: phrases.removedNumber,
    dose: phrases.removedDose,
  });
  let recentText = '';
  try {
    for await (const delta of model.streamCompletion(request)) {
      recentText += delta;
      if (mentionsUnsafeTreatment(recentText)) return sendText(`…\n\n${phrases.unsafeTreatment}`);
      if (recentText.length > TREATMENT_WINDOW_LENGTH) {
        // Without its first word, which the cut may have turned into another.
        recentText = recentText.slice(-TREATMENT_WINDOW_LENGTH).replace(/^[a-z]+/i, '');
      }
      const text = filter.pushDelta(delta);
      if (text) sendText(text);
    }
  } catch (error) {
    const text = filter.flush();
    if (text) sendText(text);
    throw error;
  }
  sendText(filter.flush());
}

function toChatTurns(history: MessageRow[]): ChatTurn[] {
  return history
    .filter(message => message.text !== '')
    .map(message => ({ role: message.sender, content: message.text }));
}

/** A chat server answers HTTP 400 when the prompt exceeds its context. */
function isContextOverflow(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return ('status' in error && error.status === 400) || isContextOverflow(error.cause);
}

/** The model answers where it may. The guide answers otherwise, and when no model produces any text. */
export async function streamReplyText(
  context: ServerContext,
  request: ReplyRequest,
  plan: ReplyPlan,
  history: MessageRow[],
  output: ReplyOutput
): Promise<void> {
  const { signal, sendDelta } = output;
  if (context.chatModel && plan.allowsModel) {
    const sharingChildren = request.children.filter(child => child.sharesPatternsWithAssistant);
    const journalPatterns = Object.fromEntries(
      await Promise.all(
        sharingChildren.map(
          async ({ id }) => [id, await summarizeJournalPatterns(context, id)] as const
        )
      )
    );
    const chatRequest = {
      ...buildReplyRequest(request, plan, { history: toChatTurns(history), journalPatterns }),
      signal,
    };
    let hasOutput = false;
    try {
      return await streamModelText(context.chatModel, chatRequest, request.language, text => {
        hasOutput = true;
        sendDelta(text, 'model');
      });
    } catch (error) {
      if (hasOutput || signal.aborted) throw error;
      if (history.length > 0 && isContextOverflow(error))
        return streamReplyText(context, request, plan, [], output);
      context.logger.warn({ error }, 'chat model failed; the guide answers');
    }
  }
  await streamGuideText(plan.text, output);
}
