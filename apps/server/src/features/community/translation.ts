import type { Language } from '@steadykin/domain';
import type { Translation } from '@steadykin/domain/community';
import { and, eq } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { getSingleRow, type Database } from '../../platform/database/connection';
import type { RateLimit } from '../../platform/rate-limits';
import { createChatTranslator } from '../../platform/translator';
import { lockTarget } from '../moderation/targets';
import { getReadablePostRow } from './post-rows';
import { comments, translations } from './tables';
import { matchReadable } from './visibility';

const TRANSLATION_RATE_LIMIT: RateLimit = { name: 'translations', maxCount: 30, windowSec: 60 };

interface TranslationKey {
  sourceType: 'post' | 'comment';
  sourceId: string;
  language: Language;
}

async function getReadableSource(
  db: Database,
  viewerId: string,
  { sourceType, sourceId }: TranslationKey
): Promise<{ body: string; language: string }> {
  if (sourceType === 'post') return getReadablePostRow(db, viewerId, sourceId);
  const [comment] = await db
    .select()
    .from(comments)
    .where(and(eq(comments.id, sourceId), matchReadable(comments, viewerId)));
  if (!comment) throw createNotFoundError('Comment', sourceId);
  await getReadablePostRow(db, viewerId, comment.postId);
  return comment;
}

function selectTranslations(db: Database, key: TranslationKey): Promise<Translation[]> {
  return db
    .select()
    .from(translations)
    .where(
      and(
        eq(translations.sourceId, key.sourceId),
        eq(translations.sourceType, key.sourceType),
        eq(translations.language, key.language)
      )
    );
}

async function requestTranslation(
  { chatModel, services, logger }: ServerContext,
  text: string,
  language: Language
): Promise<string> {
  const translator = chatModel ? createChatTranslator(chatModel) : services.translator;
  if (!translator) throw new ApiError(503, 'translation_failed', 'STEADYKIN_CHAT_URL is not set');
  const translatedText = await translator.translateText(text, language).catch((error: unknown) => {
    logger.warn({ error }, 'translation failed');
    return '';
  });
  if (translatedText.trim()) return translatedText.trim();
  throw new ApiError(502, 'translation_failed', `No complete translation into ${language} arrived`);
}

/** Each text is stored once per language. A failed or incomplete translation is never stored. */
export async function translateContribution(
  context: ServerContext,
  viewerId: string,
  key: TranslationKey
): Promise<Translation> {
  const { db } = context;
  const source = await getReadableSource(db, viewerId, key);
  if (source.language === key.language) return { language: key.language, text: source.body };
  const [storedTranslation] = await selectTranslations(db, key);
  if (storedTranslation) return storedTranslation;

  await context.consumeRateLimit(TRANSLATION_RATE_LIMIT, viewerId);
  const text = await requestTranslation(context, source.body, key.language);
  return db.transaction(async transaction => {
    // The source may have been deleted during the request.
    await lockTarget(transaction, key.sourceId);
    await getReadableSource(transaction, viewerId, key);
    await transaction
      .insert(translations)
      .values({ ...key, text })
      .onConflictDoNothing();
    return getSingleRow(await selectTranslations(transaction, key));
  });
}
