import { hash, randomBytes } from 'node:crypto';
import { SESSION_IDLE_LIFETIME_DAYS, type DeviceSession } from '@steadykin/domain/account';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import type { Authenticator, Caller } from '../../platform/caller';
import type { ServerContext } from '../../platform/context';
import { batchReads } from '../../platform/database/batching';
import { getSessionRoom } from '../../platform/socket/events';
import { sessions, users } from './tables';
import { userProfileColumns } from './users';

const DAY_MS = 24 * 60 * 60 * 1000;
// Bounds the writes that reads cause.
const LAST_USED_RESOLUTION_MS = 60 * 60 * 1000;

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

function getIdleCutoff(now: Date): string {
  return new Date(now.getTime() - SESSION_IDLE_LIFETIME_DAYS * DAY_MS).toISOString();
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  { db, getNow }: Pick<ServerContext, 'db' | 'getNow'>,
  userId: string,
  deviceName?: string
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({
    userId,
    deviceName,
    tokenHash: hashToken(token),
    lastUsedAt: getNow().toISOString(),
  });
  return token;
}

export function createAuthenticator({ db, getNow }: ServerContext): Authenticator {
  const selectCallers = db
    .select({
      ...userProfileColumns,
      sessionId: sessions.id,
      lastUsedAt: sessions.lastUsedAt,
      tokenHash: sessions.tokenHash,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('select_callers');
  const findCaller = batchReads(async tokenHashes => {
    const rows = await selectCallers.execute({ tokenHashes });
    return new Map(rows.map(({ tokenHash, ...caller }) => [tokenHash, caller]));
  });

  return async token => {
    const caller = await findCaller(hashToken(token));
    const now = getNow();
    if (!caller || caller.lastUsedAt <= getIdleCutoff(now)) return undefined;
    if (now.getTime() - Date.parse(caller.lastUsedAt) > LAST_USED_RESOLUTION_MS) {
      await db
        .update(sessions)
        .set({ lastUsedAt: now.toISOString() })
        .where(eq(sessions.id, caller.sessionId));
    }
    return caller;
  };
}

export async function listSessions(
  { db, getNow }: ServerContext,
  user: Caller
): Promise<DeviceSession[]> {
  const rows = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, user.id), gt(sessions.lastUsedAt, getIdleCutoff(getNow()))))
    .orderBy(desc(sessions.lastUsedAt));
  return rows.map(row => ({ ...row, isCurrent: row.id === user.sessionId }));
}

export async function revokeSession(
  { db, io }: ServerContext,
  userId: string,
  sessionId: string
): Promise<void> {
  const rows = await db
    .delete(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.userId, userId)))
    .returning({ id: sessions.id });
  if (rows.length === 0) throw createNotFoundError('Session', sessionId);
  io.in(getSessionRoom(sessionId)).disconnectSockets(true);
}

export async function deleteExpiredSessions({ db, getNow }: ServerContext): Promise<void> {
  await db.delete(sessions).where(lte(sessions.lastUsedAt, getIdleCutoff(getNow())));
}
