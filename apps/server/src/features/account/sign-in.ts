import { createHmac, randomInt, randomUUID } from 'node:crypto';
import {
  MAX_SIGN_IN_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type SignInCodeRequest,
  type VerifyCodeRequest,
} from '@steadykin/domain/account';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { createMessageFormatter } from '../../platform/messages';
import type { RateLimit } from '../../platform/rate-limits';
import messages from './messages.json';
import { createSession } from './sessions';
import { signInChallenges } from './tables';
import { findOrCreateUser, type UserProfile } from './users';

// Keyed by address and client together, so that a stranger cannot exhaust the owner's limit.
const CODE_BURST_LIMIT: RateLimit = { name: 'codes per address', maxCount: 5, windowSec: 600 };
const CODE_DAILY_LIMIT: RateLimit = {
  name: 'daily codes per address',
  maxCount: 20,
  windowSec: 86_400,
};

const formatMessage = createMessageFormatter(messages);

function hashCode(secret: string, challengeId: string, code: string): string {
  return createHmac('sha256', secret).update(`sign-in:${challengeId}:${code}`).digest('base64url');
}

/** Sent inline and not by a job: a job payload would store the code in plain text. */
async function deliverCode(
  { services, logger }: ServerContext,
  request: SignInCodeRequest,
  code: string
): Promise<void> {
  const { provider, address, language = 'en' } = request;
  const text = formatMessage('signInText', language, {
    code,
    minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
  });
  try {
    if (provider === 'sms') await services.smsSender?.sendSms(address, text);
    else
      await services.mailer.sendMail({
        to: address,
        subject: formatMessage('signInSubject', language),
        text,
      });
  } catch (error) {
    logger.error({ error, provider }, 'sign-in code delivery failed');
    throw new ApiError(503, 'delivery_failed', `The ${provider} service did not accept the code`);
  }
}

/** Never reads `users`, so neither the response nor its timing shows who has an account. */
export async function createChallenge(
  context: ServerContext,
  request: SignInCodeRequest,
  clientAddress: string
): Promise<string> {
  if (request.provider === 'sms' && !context.services.smsSender) {
    throw new ApiError(400, 'provider_unavailable', 'provider must be "email"; received "sms"');
  }
  const limitKey = `${request.address} ${clientAddress}`;
  await context.consumeRateLimit(CODE_BURST_LIMIT, limitKey);
  await context.consumeRateLimit(CODE_DAILY_LIMIT, limitKey);

  const id = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await context.db.insert(signInChallenges).values({
    id,
    provider: request.provider,
    address: request.address,
    language: request.language ?? 'en',
    codeHash: hashCode(context.config.STEADYKIN_SECRET, id, code),
    expiresAt: new Date(
      context.getNow().getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000
    ).toISOString(),
  });
  await deliverCode(context, request, code);
  return id;
}

export async function verifyChallenge(
  context: ServerContext,
  request: VerifyCodeRequest
): Promise<{ token: string; user: UserProfile }> {
  const { db, config, getNow } = context;
  const isChallenge = eq(signInChallenges.id, request.challengeId);
  const expiredError = new ApiError(
    400,
    'code_expired',
    `Challenge ${request.challengeId} is expired, used or out of attempts`
  );

  // Counting the attempt before comparing keeps the limit exact under concurrent guesses.
  const [challenge] = await db
    .update(signInChallenges)
    .set({ attemptCount: sql`${signInChallenges.attemptCount} + 1` })
    .where(
      and(
        isChallenge,
        lt(signInChallenges.attemptCount, MAX_SIGN_IN_ATTEMPTS),
        gt(signInChallenges.expiresAt, getNow().toISOString())
      )
    )
    .returning();
  if (!challenge) throw expiredError;
  if (challenge.codeHash !== hashCode(config.STEADYKIN_SECRET, challenge.id, request.code)) {
    throw new ApiError(400, 'code_incorrect', `code does not match challenge ${challenge.id}`);
  }

  return db.transaction(async transaction => {
    const deletedRows = await transaction.delete(signInChallenges).where(isChallenge).returning();
    if (deletedRows.length === 0) throw expiredError;
    const user = await findOrCreateUser(transaction, challenge.address, challenge.language);
    const token = await createSession({ db: transaction, getNow }, user.id, request.deviceName);
    return { token, user };
  });
}

export async function deleteExpiredChallenges({ db, getNow }: ServerContext): Promise<void> {
  await db.delete(signInChallenges).where(lte(signInChallenges.expiresAt, getNow().toISOString()));
}
