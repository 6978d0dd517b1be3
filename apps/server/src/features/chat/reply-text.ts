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

export interface ReplyDelta {
  text: string;
  origin: 'model' | 'guide';
}

async function* streamGuideText(text: string, signal: AbortSignal): AsyncGenerator<ReplyDelta> {
  for (const word of text.match(WORD) ?? []) {
    yield { text: word, origin: 'guide' };
    await sleep(GUIDE_WORD_INTERVAL_MS, undefined, { signal });
  }
}

/** Filters the model's output, and ends it with a warning if it brings up an unsafe treatment. */
async function* streamModelText(
  model: ChatModel,
  request: ChatRequest,
  language: string
): AsyncGenerator<ReplyDelta> {
  const phrases = getPhrases(language);
  const filter = createOutputFilter({
    phoneNumber: phrases.removedNumber,
    dose: phrases.removedDose,
  });
  let recentText = '';
  try {
    for await (const delta of model.streamCompletion(request)) {
      recentText += delta;
      if (mentionsUnsafeTreatment(recentText)) {
        yield { text: `…\n\n${phrases.unsafeTreatment}`, origin: 'model' };
        return;
      }
      if (recentText.length > TREATMENT_WINDOW_LENGTH) {
        // Without its first word, which the cut may have turned into another.
        recentText = recentText.slice(-TREATMENT_WINDOW_LENGTH).replace(/^[a-z]+/i, '');
      }
      const text = filter.pushDelta(delta);
      if (text) yield { text, origin: 'model' };
    }
  } catch (error) {
    const text = filter.flush();
    if (text) yield { text, origin: 'model' };
    throw error;
  }
  yield { text: filter.flush(), origin: 'model' };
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
export async function* streamReplyText(
  context: ServerContext,
  request: ReplyRequest,
  plan: ReplyPlan,
  history: MessageRow[],
  signal: AbortSignal
): AsyncGenerator<ReplyDelta> {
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
      for await (const delta of streamModelText(context.chatModel, chatRequest, request.language)) {
        hasOutput = true;
        yield delta;
      }
      return;
    } catch (error) {
      if (hasOutput || signal.aborted) throw error;
      if (history.length > 0 && isContextOverflow(error))
        return yield* streamReplyText(context, request, plan, [], signal);
      context.logger.warn({ error }, 'chat model failed; the guide answers');
    }
  }
  yield* streamGuideText(plan.text, signal);
}
