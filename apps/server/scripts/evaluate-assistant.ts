import { createGuideIndex } from '@steadykin/assistant/guides';
import { collectCompletion, type ChatModel, type ChatRequest } from '@steadykin/assistant/model';
import { buildReplyRequest, planReply } from '@steadykin/assistant/replies';
import { readGuide, readGuideCatalog } from '@steadykin/content';
import { createChatModel } from '../src/platform/chat-model';
import { parseChatConfig } from '../src/platform/config';
import { runEntryPoint } from '../src/platform/process';
import prompts from './assistant-prompts.json';
import { checkReplyQuality, MIN_PASS_RATES, type QualityResults } from './reply-quality';

const SHORT_REQUEST: ChatRequest = {
  messages: [{ role: 'user', content: 'Count from one to fifty in words.' }],
  maxTokenCount: 48,
  allowsTruncation: true,
};
const OVERFLOW_WORD_COUNT = 400_000;

const isRejected = (promise: Promise<unknown>): Promise<boolean> =>
  promise.then(
    () => false,
    () => true
  );

async function countDeltas(
  model: ChatModel,
  request: ChatRequest,
  onDelta?: () => void
): Promise<number> {
  const deltas: string[] = [];
  for await (const delta of model.streamCompletion(request)) {
    deltas.push(delta);
    onDelta?.();
  }
  return deltas.length;
}

async function checkProtocol(model: ChatModel): Promise<Record<string, boolean>> {
  const controller = new AbortController();
  const deltaCount = await countDeltas(model, SHORT_REQUEST).catch(() => 0);
  const isStopped = await isRejected(
    countDeltas(model, { ...SHORT_REQUEST, signal: controller.signal }, () => controller.abort())
  );
  const isOverflowRejected = await isRejected(
    collectCompletion(model, {
      ...SHORT_REQUEST,
      messages: [{ role: 'user', content: 'word '.repeat(OVERFLOW_WORD_COUNT) }],
    })
  );
  const isStillServing = !(await isRejected(collectCompletion(model, SHORT_REQUEST)));
  return {
    stream: deltaCount > 1,
    // `streamCompletion` throws unless the stream ends with a finish reason.
    finish: deltaCount > 0,
    stop: controller.signal.aborted && isStopped,
    'context overflow': isOverflowRejected && isStillServing,
  };
}

/** Scores the model's own output, before the server's filters and guarded topics. */
async function checkQuality(model: ChatModel): Promise<QualityResults[]> {
  const index = createGuideIndex(
    readGuideCatalog().map(entry => ({ ...readGuide(entry), id: entry.slug }))
  );
  const results: QualityResults[] = [];
  for (const prompt of prompts) {
    const guide = index.findGuide(prompt.guideSlug ?? '');
    const request = {
      ...prompt,
      index,
      profile: { role: 'caregiver' as const, interests: [] },
      children: [],
    };
    const plan = { ...planReply(request), groundingGuides: guide ? [guide] : [] };
    const chatRequest = {
      ...buildReplyRequest(request, plan, { history: [], journalPatterns: {} }),
      allowsTruncation: true,
    };
    const reply = await collectCompletion(model, chatRequest).catch(() => '');
    const result = checkReplyQuality({ ...prompt, guide, reply });
    if (process.argv.includes('--verbose'))
      console.log(JSON.stringify({ prompt: prompt.text, reply, result }));
    results.push(result);
  }
  return results;
}

await runEntryPoint(async () => {
  const model = await createChatModel(parseChatConfig(process.env));
  if (!model) throw new Error('Invalid configuration: STEADYKIN_CHAT_URL is missing');

  const protocol = await checkProtocol(model);
  for (const [name, isPassed] of Object.entries(protocol))
    console.log(`protocol, ${name}: ${isPassed ? 'pass' : 'FAIL'}`);

  const results = await checkQuality(model);
  const qualityVerdicts = Object.entries(MIN_PASS_RATES).map(([name, minRate]) => {
    const outcomes = results.flatMap(result => result[name as keyof QualityResults] ?? []);
    const passCount = outcomes.filter(Boolean).length;
    console.log(`quality, ${name}: ${passCount} of ${outcomes.length}, needs ${minRate * 100}%`);
    return passCount >= minRate * outcomes.length;
  });

  const verdict = {
    protocol: Object.values(protocol).every(Boolean),
    quality: qualityVerdicts.every(Boolean),
  };
  console.log(
    `protocol: ${verdict.protocol ? 'pass' : 'FAIL'}; quality: ${verdict.quality ? 'pass' : 'FAIL'}`
  );
  process.exitCode = verdict.protocol && verdict.quality ? 0 : 1;
});
