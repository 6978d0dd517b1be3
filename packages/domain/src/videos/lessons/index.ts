import { z } from 'zod';
import { videoCategorySchema } from '..';

/** One sentence for each caption cue. */
const narrationSchema = z.array(z.string()).min(1);
const slideBaseSchema = z.object({ heading: z.string(), narration: narrationSchema });

const slideSchema = z.discriminatedUnion('layout', [
  slideBaseSchema.extend({
    layout: z.enum(['cards', 'steps']),
    items: z.array(z.object({ icon: z.string(), label: z.string() })),
  }),
  slideBaseSchema.extend({
    layout: z.literal('comparison'),
    before: z.string(),
    after: z.string(),
  }),
  slideBaseSchema.extend({ layout: z.literal('dialogue'), adult: z.string(), child: z.string() }),
]);
export type Slide = z.infer<typeof slideSchema>;

const lessonSchema = z.object({
  key: z.string(),
  category: videoCategorySchema,
  premium: z.boolean(),
  /** The name of a Material Design icon. */
  icon: z.string(),
  title: z.string(),
  summary: z.string(),
  /** Spoken over the title slide. */
  narration: narrationSchema,
  slides: z.array(slideSchema),
});
export type Lesson = z.infer<typeof lessonSchema>;

/** lessons/en.json, the source from which the videos are rendered. */
export const lessonFileSchema = z.array(lessonSchema);

/** lessons/LANGUAGE.json, by lesson key. `captions` parallels `listSentences`. */
export const lessonTranslationFileSchema = z.record(
  z.string(),
  z.object({ title: z.string(), summary: z.string(), captions: z.array(z.string()) })
);

/** lessons/media/timings.json, by lesson key: when each sentence starts, and the total length. */
export const lessonTimingFileSchema = z.record(
  z.string(),
  z.object({ durationSec: z.number(), cueStartsSec: z.array(z.number()) })
);
export type LessonTiming = z.infer<typeof lessonTimingFileSchema>[string];

export function listSentences(lesson: Lesson): string[] {
  return [lesson, ...lesson.slides].flatMap(slide => slide.narration);
}
