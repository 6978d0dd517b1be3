import { constants, copyFile, stat } from 'node:fs/promises';
import { getContentPath, readContentFile } from '@steadykin/content';
import { LANGUAGES } from '@steadykin/domain';
import { videoInputSchema, type VideoInput } from '@steadykin/domain/videos';
import {
  lessonFileSchema,
  lessonTimingFileSchema,
  lessonTranslationFileSchema,
  listSentences,
  type Lesson,
  type LessonTiming,
} from '@steadykin/domain/videos/lessons';
import { inArray, or } from 'drizzle-orm';
import { Duration } from 'luxon';
import type { Database } from '../../platform/database/connection';
import { claimUnseededItems } from '../../platform/database/seeding';
import type { MediaStore } from '../../platform/media/store';
import { videos } from './tables';

const MEDIA_KEY_PREFIX = 'lesson-';
const FIRST_PUBLISHED_AT_MS = Date.parse('2026-01-01T12:00:00Z');

interface LessonText {
  title: string;
  summary: string;
  captions: string[];
}

function getMediaKeys({ key }: Lesson): { videoKey: string; posterKey: string } {
  return { videoKey: `${MEDIA_KEY_PREFIX}${key}.mp4`, posterKey: `${MEDIA_KEY_PREFIX}${key}.jpg` };
}

function formatWebVtt(sentences: string[], { cueStartsSec, durationSec }: LessonTiming): string {
  const formatCueStart = (index: number): string =>
    Duration.fromMillis(Math.round(1000 * (cueStartsSec[index] ?? durationSec))).toFormat(
      'mm:ss.SSS'
    );
  const cues = sentences.map(
    (sentence, index) => `${formatCueStart(index)} --> ${formatCueStart(index + 1)}\n${sentence}`
  );
  return ['WEBVTT', ...cues].join('\n\n');
}

function createVideoInputs(lessons: Lesson[]): VideoInput[] {
  const timings = readContentFile('lessons/media/timings.json', lessonTimingFileSchema);
  const translations = LANGUAGES.filter(language => language !== 'en').map(language => ({
    language,
    texts: readContentFile(`lessons/${language}.json`, lessonTranslationFileSchema),
  }));

  return lessons.map((lesson, index) => {
    const timing = timings[lesson.key];
    if (!timing) throw new Error(`Lesson ${lesson.key} has not been rendered`);
    const localizeText = (getValue: (text: LessonText) => string): object => ({
      en: getValue({ ...lesson, captions: listSentences(lesson) }),
      ...Object.fromEntries(
        translations.map(({ language, texts: { [lesson.key]: text } }) => [
          language,
          text && getValue(text),
        ])
      ),
    });
    return videoInputSchema.parse({
      ...getMediaKeys(lesson),
      title: localizeText(text => text.title),
      summary: localizeText(text => text.summary),
      captions: localizeText(text => formatWebVtt(text.captions, timing)),
      category: lesson.category,
      premium: lesson.premium,
      durationSec: Math.round(timing.durationSec),
      presenterName: null,
      presenterCredentials: null,
      isModelWritten: true,
      // Lists are newest first, so this keeps the order of the content file.
      publishedAt: new Date(FIRST_PUBLISHED_AT_MS - index * 60_000).toISOString(),
    });
  });
}

async function installMediaFile(media: MediaStore, key: string): Promise<void> {
  const sourcePath = getContentPath(`lessons/media/${key.slice(MEDIA_KEY_PREFIX.length)}`);
  const targetPath = media.getFilePath(key);
  const target = await stat(targetPath).catch(() => undefined);
  if (target?.size !== (await stat(sourcePath)).size)
    await copyFile(sourcePath, targetPath, constants.COPYFILE_FICLONE);
}

/** Also restores the file of any starter lesson that is missing from the media directory. */
export async function seedVideos(transaction: Database, media: MediaStore): Promise<void> {
  const lessons = readContentFile('lessons/en.json', lessonFileSchema);
  const unseededLessons = await claimUnseededItems(transaction, 'video', lessons);
  if (unseededLessons.length > 0)
    await transaction.insert(videos).values(createVideoInputs(unseededLessons));

  const starterKeys = lessons.flatMap(lesson => Object.values(getMediaKeys(lesson)));
  const rows = await transaction
    .select({ videoKey: videos.videoKey, posterKey: videos.posterKey })
    .from(videos)
    .where(or(inArray(videos.videoKey, starterKeys), inArray(videos.posterKey, starterKeys)));
  const usedKeys = starterKeys.filter(key =>
    rows.some(row => row.videoKey === key || row.posterKey === key)
  );
  await Promise.all(usedKeys.map(key => installMediaFile(media, key)));
}
