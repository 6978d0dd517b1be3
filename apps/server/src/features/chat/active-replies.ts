import type { ServerContext } from '../../platform/context';
import { HEARTBEAT_INTERVAL_MS, writeHeartbeats } from './messages';

export type AbortReason = 'stopped' | 'failed';

/** A reply that this process is preparing or streaming. */
export interface ActiveReply {
  id: string;
  userId: string;
  conversationId: string;
  socketId: string;
  text: string;
  /** Its reason is an `AbortReason`. */
  signal: AbortSignal;
}

interface RegisteredReply {
  reply: ActiveReply;
  controller: AbortController;
  completion: Promise<void>;
}

export interface ActiveReplies {
  /** Registers the reply before any I/O, so that a Stop which follows at once finds it. */
  runReply(
    owner: Pick<ActiveReply, 'userId' | 'conversationId' | 'socketId'>,
    produceReply: (reply: ActiveReply) => Promise<void>
  ): Promise<void>;
  abortReplies(reason: AbortReason, isSelected: (reply: ActiveReply) => boolean): void;
  /** Lets replies finish for `timeoutMs`, then fails the rest with their text kept. */
  drainReplies(timeoutMs: number): Promise<void>;
}

export function createActiveReplies({ db, logger }: ServerContext): ActiveReplies {
  const registry = new Set<RegisteredReply>();
  let isHeartbeatPending = false;
  let isClosed = false;

  const heartbeatTimer = setInterval(() => {
    if (registry.size === 0 || isHeartbeatPending) return;
    isHeartbeatPending = true;
    writeHeartbeats(
      db,
      [...registry].map(({ reply }) => ({ id: reply.id, text: reply.text.toWellFormed() }))
    )
      .catch((error: unknown) => logger.warn({ error }, 'reply heartbeat failed'))
      .finally(() => (isHeartbeatPending = false));
  }, HEARTBEAT_INTERVAL_MS).unref();

  const abortReplies: ActiveReplies['abortReplies'] = (reason, isSelected) => {
    for (const { reply, controller } of registry) {
      if (isSelected(reply)) controller.abort(reason);
    }
  };

  return {
    abortReplies,
    async runReply(owner, produceReply) {
      const controller = new AbortController();
      if (isClosed) controller.abort('failed' satisfies AbortReason);
      const reply = { ...owner, id: crypto.randomUUID(), text: '', signal: controller.signal };
      // A stopped reply is stored first, so that the next one sees it in the history.
      const stoppedReplies = [...registry].filter(
        other => other.reply.conversationId === owner.conversationId && other.reply.signal.aborted
      );
      const completion = Promise.allSettled(stoppedReplies.map(other => other.completion)).then(
        () => produceReply(reply)
      );
      const registered = { reply, controller, completion };
      registry.add(registered);
      await completion.finally(() => registry.delete(registered));
    },
    async drainReplies(timeoutMs) {
      const abortTimer = setTimeout(() => {
        isClosed = true;
        abortReplies('failed', () => true);
      }, timeoutMs);
      // A reply can start while earlier ones finish.
      while (registry.size > 0)
        await Promise.allSettled([...registry].map(({ completion }) => completion));
      clearTimeout(abortTimer);
      clearInterval(heartbeatTimer);
    },
  };
}
