// Recognizes a fixed English grammar with CMU Sphinx's model. It is far too weak for real calls.
import { on } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import {
  decodePcm,
  SPEECH_SAMPLE_RATE,
  WAV_HEADER_BYTES,
} from '@steadykin/server/src/platform/pcm';
import createModule from 'soundswallower';

const PHRASES = [
  'yes',
  'no',
  '[yes] (everyone is | we are) safe',
  '[we are] not safe',
  "[yes] but (he's | she's) bleeding",
  '[i am] ready',
  'maybe',
  "[it's] [a little] better",
  "[it's] the same",
  "[it's] [getting] worse",
  'more help',
  'finish',
  'thank you',
  'say that again',
  '(he | she) is (screaming | having a meltdown) (at home | in the store | in the car)',
  '(he | she) is hitting (me | himself | herself)',
  '(he | she) has shut down',
  "(he | she) won't go to bed",
  "i can't do this anymore",
];
// A loop over single phones absorbs other speech, which would otherwise be forced onto a phrase.
const PHONES =
  'AA AE AH AO AW AY B CH D DH EH ER EY F G HH IH IY JH K L M N NG OW OY P R S SH T TH UH UW V W Y Z'.split(
    ' '
  );
const PHONE_WORD_PREFIX = 'phone_';

const messages = on(process, 'message') as AsyncIterable<[Uint8Array]>;
process.once('disconnect', () => process.exit());

const packageDirectory = dirname(createRequire(import.meta.url).resolve('soundswallower'));
const { Decoder } = await createModule({ modelBase: join(packageDirectory, 'model') } as object);
const decoder = new Decoder({ samprate: SPEECH_SAMPLE_RATE, loglevel: 'ERROR' });
await decoder.initialize();
decoder.add_words(...PHONES.map((phone): [string, string] => [PHONE_WORD_PREFIX + phone, phone]));
decoder.set_grammar(`#JSGF V1.0;
grammar call;
public <turn> = <phrase> | <phone>+;
<phrase> = ${PHRASES.join(' | ')};
<phone> = ${PHONES.map(phone => PHONE_WORD_PREFIX + phone).join(' | ')};`);

for await (const [wav] of messages) {
  decoder.start();
  decoder.process_audio(decodePcm(wav.subarray(WAV_HEADER_BYTES)), false, true);
  decoder.stop();
  const text = decoder.get_text() ?? '';
  process.send?.(text.includes(PHONE_WORD_PREFIX) ? '' : text);
}
