import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import type { ServerContext } from '../../../platform/context';
import { createActiveReplies } from '../active-replies';

const OWNER = { userId: 'user', conversationId: 'conversation', socketId: 'socket' };

test('drainReplies waits for a reply that starts while it drains', async () => {
  const activeReplies = createActiveReplies({} as ServerContext);
  let isSecondFinished = false;
  void activeReplies.runReply(OWNER, async () => undefined);
  const drained = activeReplies.drainReplies(5000);
  void activeReplies.runReply(OWNER, async () => {
    await sleep(1);
    isSecondFinished = true;
  });
  await drained;
  expect(isSecondFinished).toBe(true);
});
