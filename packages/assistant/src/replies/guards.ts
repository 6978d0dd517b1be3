import {
  asksForDiagnosis,
  asksForDose,
  mentionsRestraint,
  mentionsSedation,
  mentionsUnsafeTreatment,
} from '../safety';
import type { Phrases } from './phrases';

/** A request that only our own text answers, so that no prompt can obtain a diagnosis, dose or hold. */
export interface Guard {
  guideSlug: string;
  /** The reply once the guide has been shown. Without one, the guide is repeated. */
  refusal?: keyof Phrases;
  /** Puts `refusal` before the guide too. Not for restraint, which a parent may be reporting. */
  isRefusalFirst?: boolean;
  isMatch(text: string): boolean;
}

const GUARDS: Guard[] = [
  { guideSlug: 'false-cures', isMatch: mentionsUnsafeTreatment },
  { guideSlug: 'restraint-and-seclusion', refusal: 'noRestraint', isMatch: mentionsRestraint },
  { guideSlug: 'medication', refusal: 'noDose', isRefusalFirst: true, isMatch: mentionsSedation },
  { guideSlug: 'medication', refusal: 'noDose', isRefusalFirst: true, isMatch: asksForDose },
  {
    guideSlug: 'early-signs',
    refusal: 'noDiagnosis',
    isRefusalFirst: true,
    isMatch: asksForDiagnosis,
  },
];

export function findGuard(text: string): Guard | undefined {
  return GUARDS.find(guard => guard.isMatch(text));
}

export function isGuardedGuide(slug: string | undefined): boolean {
  return GUARDS.some(guard => guard.guideSlug === slug);
}
