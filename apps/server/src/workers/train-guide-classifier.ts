import { constants, setPriority } from 'node:os';
import { trainGuideClassifier } from '@steadykin/assistant/guides';
import type { GuideRecord } from '@steadykin/domain/guides';
import { serializeClassifier } from '@steadykin/text-classifier';

setPriority(constants.priority.PRIORITY_LOW);

process.once('message', (guides: GuideRecord[]) => {
  const classifier = trainGuideClassifier(guides);
  process.send?.({ classifier: classifier ? serializeClassifier(classifier) : null }, () =>
    process.disconnect()
  );
});
