import { z } from 'zod';

export const captionCueSchema = z.object({
  startSec: z.number(),
  endSec: z.number(),
  text: z.string(),
});
export type CaptionCue = z.infer<typeof captionCueSchema>;

const TIMING_LINE = /^\s*([\d:.,]+)\s+-->\s+([\d:.,]+)/;
const CHARACTER_REFERENCES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&nbsp;': ' ',
};

function parseTimestamp(timestamp: string): number {
  return timestamp
    .replace(',', '.')
    .split(':')
    .reduce((totalSec, part) => totalSec * 60 + Number(part), 0);
}

function parseCue(block: string): CaptionCue[] {
  const lines = block.split('\n');
  const timingIndex = lines.findIndex(line => TIMING_LINE.test(line));
  const [, start, end] = TIMING_LINE.exec(lines[timingIndex] ?? '') ?? [];
  if (!start || !end) return [];
  const text = lines
    .slice(timingIndex + 1)
    .join(' ')
    .replace(/<[^<>]*>/g, '')
    .replace(/&\w+;/g, reference => CHARACTER_REFERENCES[reference] ?? reference)
    .replace(/[ \t]+/g, ' ')
    .trim();
  const cue = { startSec: parseTimestamp(start), endSec: parseTimestamp(end), text };
  return text && cue.startSec < cue.endSec ? [cue] : [];
}

/** Reads the timed text of a WebVTT or SubRip file. Styling and invalid cues are dropped. */
export function parseCaptions(source: string): CaptionCue[] {
  return source
    .replace(/\r\n?/g, '\n')
    .split(/\n[ \t]*\n/)
    .flatMap(parseCue);
}

export function findActiveCue(cues: CaptionCue[], positionSec: number): CaptionCue | undefined {
  return cues.find(cue => cue.startSec <= positionSec && positionSec < cue.endSec);
}
