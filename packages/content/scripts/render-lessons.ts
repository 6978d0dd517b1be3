// Renders data/lessons/en.json into data/lessons/media. Needs flite, ffmpeg and Chromium.
// Usage: npx tsx packages/content/scripts/render-lessons.ts [KEY...]
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Page } from 'playwright-core';
import { getContentPath, readContentFile } from '../src';
import {
  lessonFileSchema,
  lessonTimingFileSchema,
  type Lesson,
  type LessonTiming,
} from '@steadykin/domain/videos/lessons';
import { createSlideDocument, drawLesson, SLIDE_SIZE } from './lesson-slides';

const VOICE = 'rms';
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SEC = SAMPLE_RATE_HZ * 2;
const SENTENCE_PAUSE_SEC = 0.9;
const SLIDE_PAUSE_SEC = 1.2;
const OUTPUT_DIRECTORY = getContentPath('lessons/media');
const PCM_FORMAT = `-f s16le -ar ${SAMPLE_RATE_HZ} -ac 1`.split(' ');
// Main profile with 4:2:0 chroma plays on every phone; `faststart` lets playback begin at once.
const ENCODING = [
  '-vf fps=10,scale=out_color_matrix=bt709,format=yuv420p -colorspace bt709',
  '-c:v libx264 -profile:v main -preset veryfast -tune stillimage -crf 28 -g 100',
  '-c:a aac -b:a 32k -ar 22050 -movflags +faststart',
].flatMap(options => options.split(' '));

function runFfmpeg(args: string[]): Buffer {
  return execFileSync('ffmpeg', ['-loglevel', 'error', '-y', ...args]);
}

function createSilence(durationSec: number): Buffer {
  return Buffer.alloc(2 * Math.round(durationSec * SAMPLE_RATE_HZ));
}

function synthesizeSentence(sentence: string, workDirectory: string): Buffer {
  const wavPath = join(workDirectory, 'sentence.wav');
  execFileSync('flite', ['-voice', VOICE, '-t', sentence, '-o', wavPath]);
  return runFfmpeg(['-i', wavPath, ...PCM_FORMAT, 'pipe:1']);
}

function narrateLesson(
  lesson: Lesson,
  workDirectory: string
): LessonTiming & { audio: Buffer; slideDurationsSec: number[] } {
  let audio = Buffer.alloc(0);
  const getPositionSec = (): number => Math.round((100 * audio.length) / BYTES_PER_SEC) / 100;
  const cueStartsSec: number[] = [];
  const slideDurationsSec = [lesson, ...lesson.slides].map(({ narration }) => {
    const startSec = getPositionSec();
    for (const sentence of narration) {
      cueStartsSec.push(getPositionSec());
      const speech = synthesizeSentence(sentence, workDirectory);
      audio = Buffer.concat([audio, speech, createSilence(SENTENCE_PAUSE_SEC)]);
    }
    audio = Buffer.concat([audio, createSilence(SLIDE_PAUSE_SEC)]);
    return getPositionSec() - startSec;
  });
  return { audio, slideDurationsSec, cueStartsSec, durationSec: getPositionSec() };
}

async function captureSlide(page: Page, markup: string, path: string): Promise<void> {
  await page.evaluate(`document.body.innerHTML = ${JSON.stringify(markup)};
    Promise.all([...document.fonts].map(font => font.load())).then(() => undefined)`);
  await page.screenshot({ path });
}

async function renderLesson(
  page: Page,
  lesson: Lesson,
  lessonIndex: number,
  workDirectory: string
): Promise<LessonTiming> {
  const { poster, slides } = drawLesson(lesson, lessonIndex);
  const posterPath = join(workDirectory, 'poster.png');
  await captureSlide(page, poster, posterPath);
  runFfmpeg(['-i', posterPath, '-q:v', '6', join(OUTPUT_DIRECTORY, `${lesson.key}.jpg`)]);

  const { audio, slideDurationsSec, ...timing } = narrateLesson(lesson, workDirectory);
  for (const [index, markup] of slides.entries())
    await captureSlide(page, markup, join(workDirectory, `${index}.png`));
  const playlist = slideDurationsSec.map((sec, index) => `file ${index}.png\nduration ${sec}`);
  // The concat demuxer ignores the duration of its last entry, so that entry is repeated.
  playlist.push(`file ${slides.length - 1}.png`);
  const playlistPath = join(workDirectory, 'slides.txt');
  const audioPath = join(workDirectory, 'narration.pcm');
  writeFileSync(playlistPath, playlist.join('\n'));
  writeFileSync(audioPath, audio);

  runFfmpeg([
    ...['-f', 'concat', '-i', playlistPath],
    ...[...PCM_FORMAT, '-i', audioPath],
    ...[...ENCODING, '-t', String(timing.durationSec)],
    join(OUTPUT_DIRECTORY, `${lesson.key}.mp4`),
  ]);
  return timing;
}

const selectedKeys = process.argv.slice(2);
const lessons = readContentFile('lessons/en.json', lessonFileSchema);
const workDirectory = mkdtempSync(join(tmpdir(), 'steadykin-lessons-'));
const browser = await chromium.launch({
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
});
try {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const page = await browser.newPage({ viewport: SLIDE_SIZE });
  await page.setContent(createSlideDocument());
  const timings =
    selectedKeys.length > 0
      ? readContentFile('lessons/media/timings.json', lessonTimingFileSchema)
      : {};
  for (const [index, lesson] of lessons.entries()) {
    if (selectedKeys.length > 0 && !selectedKeys.includes(lesson.key)) continue;
    const timing = await renderLesson(page, lesson, index, workDirectory);
    timings[lesson.key] = timing;
    console.log(`${lesson.key}: ${timing.durationSec} s`);
  }
  writeFileSync(join(OUTPUT_DIRECTORY, 'timings.json'), JSON.stringify(timings));
} finally {
  await browser.close();
  rmSync(workDirectory, { recursive: true });
}
