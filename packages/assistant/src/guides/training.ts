import type { GuideRecord, GuideText } from '@steadykin/domain/guides';
import { trainClassifier, type Classifier, type TrainingExample } from '@steadykin/text-classifier';
import outOfScopeExamples from '../../training/out-of-scope.json';

/** Not a valid slug, so it cannot collide with a guide's. */
export const OUT_OF_SCOPE_LABEL = '_out_of_scope';

export function listGuidePassages(text: GuideText): string[] {
  const steps = [...text.steps, ...text.alternativeSteps].map(step => `${step.title} ${step.text}`);
  return [text.title, text.overview, ...steps];
}

/** A guide with no examples gets no label; text search finds it. */
export function trainGuideClassifier(guides: GuideRecord[]): Classifier | undefined {
  const examples: TrainingExample[] = guides.flatMap(guide =>
    Object.values(guide.content)
      .filter(text => text.examples.length > 0)
      .flatMap(text => [...text.examples, ...listGuidePassages(text)])
      .map(text => ({ text, label: guide.slug }))
  );
  if (examples.length === 0) return undefined;
  return trainClassifier([
    ...examples,
    ...outOfScopeExamples.map(text => ({ text, label: OUT_OF_SCOPE_LABEL })),
  ]);
}
