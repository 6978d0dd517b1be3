export {
  CONFIDENT_MATCH_PROBABILITY,
  createGuideIndex,
  PLAUSIBLE_MATCH_PROBABILITY,
  type GuideIndex,
  type GuideMatch,
} from './guide-index';
export { trainGuideClassifier } from './training';
