import { expect, test } from 'vitest';
import { parseCaptions, videoInputSchema } from '..';

test('WebVTT cues lose their identifiers, settings and tags', () => {
  const source =
    'WEBVTT\n\nNOTE draft\n\nintro\n00:01.500 --> 00:04.000 align:start\n<v Ana>Wait &amp;\nwatch.';
  expect(parseCaptions(source)).toEqual([{ startSec: 1.5, endSec: 4, text: 'Wait & watch.' }]);
});

test('SubRip with CRLF line endings is read', () => {
  const source =
    '1\r\n01:00:01,000 --> 01:00:02,250\r\nOne\r\n\r\n2\r\n01:00:03,000 --> 01:00:04,000\r\nTwo';
  expect(parseCaptions(source).map(cue => cue.endSec)).toEqual([3602.25, 3604]);
});

test('a line with trailing spaces joins the next with one space', () => {
  expect(parseCaptions('00:01.000 --> 00:02.000\nWait,  \nthen watch.')[0]?.text).toBe(
    'Wait, then watch.'
  );
});

test('captions without a cue are invalid input', () => {
  expect(videoInputSchema.shape.captions.safeParse({ en: 'Only prose.' }).success).toBe(false);
});
