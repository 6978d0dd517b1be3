import type { CrisisKind } from '@steadykin/domain';

import type { Concept } from './lexicons';
import { getDistance, type ConceptMatch } from './phrase-index';

export interface CrisisRule {
  name: string;
  kind: CrisisKind;
  /** All must occur, each within `maxDistance` tokens of the first. */
  requires: readonly [Concept, ...Concept[]];
  maxDistance?: number;
  /** Any of these in the same passage disables the rule and leaves the classifier to decide. */
  unless: readonly Concept[];
}

const DEFAULT_MAX_DISTANCE = 16;
const NOT_CURRENT: readonly Concept[] = [
  'prevention',
  'distantPast',
  'study',
  'fiction',
  'reassurance',
];
const NOT_REAL: readonly Concept[] = ['prevention', 'study', 'fiction'];

// prettier-ignore
const CRISIS_RULES = [
  { name: 'suicidalAct', kind: 'self_harm', requires: ['suicidalAct'], unless: [] },
  { name: 'deathWish', kind: 'self_harm', requires: ['deathWish'], unless: [] },
  { name: 'selfInjury', kind: 'self_harm', requires: ['selfInjury'], unless: ['study', 'fiction'] },
  { name: 'farewellWithDespair', kind: 'self_harm', requires: ['farewell', 'despair'], unless: NOT_REAL },
  { name: 'meansWithDespair', kind: 'self_harm', requires: ['lethalMeans', 'despair'], unless: NOT_REAL },
  { name: 'meansWithDeath', kind: 'self_harm', requires: ['lethalMeans', 'death'], unless: NOT_REAL },

  { name: 'impulseToHarm', kind: 'harm_to_child', requires: ['ownImpulse', 'violence'], maxDistance: 2, unless: ['humor', 'study'] },
  { name: 'admittedViolence', kind: 'harm_to_child', requires: ['ownViolence'], unless: ['humor', 'study'] },

  { name: 'missingPerson', kind: 'missing_child', requires: ['missingPerson'], unless: NOT_CURRENT },
  { name: 'departedAndNotFound', kind: 'missing_child', requires: ['departure', 'failedSearch'], unless: NOT_CURRENT },

  { name: 'drowning', kind: 'drowning', requires: ['drowning'], unless: NOT_CURRENT },
  { name: 'submergedInWater', kind: 'drowning', requires: ['submersion', 'water'], maxDistance: 5, unless: [...NOT_CURRENT, 'belonging', 'enjoyment'] },
  { name: 'unresponsiveNearWater', kind: 'drowning', requires: ['unresponsiveness', 'water'], unless: NOT_CURRENT },

  { name: 'poisoning', kind: 'poisoning', requires: ['poisoning'], unless: NOT_CURRENT },
  { name: 'swallowedHazard', kind: 'poisoning', requires: ['ingestion', 'hazardousSubstance'], maxDistance: 8, unless: [...NOT_CURRENT, 'enjoyment'] },
  { name: 'excessMedication', kind: 'poisoning', requires: ['medication', 'ingestion', 'excess'], maxDistance: 10, unless: NOT_CURRENT },

  { name: 'activeSeizure', kind: 'seizure', requires: ['activeSeizure'], unless: NOT_CURRENT },
  { name: 'convulsionWithSeizureSign', kind: 'seizure', requires: ['convulsiveMovement', 'seizureSign'], unless: NOT_CURRENT },
  { name: 'convulsionWhileUnresponsive', kind: 'seizure', requires: ['convulsiveMovement', 'unresponsiveness'], unless: NOT_CURRENT },

  { name: 'airwayDistress', kind: 'breathing', requires: ['airwayDistress'], unless: NOT_CURRENT },
  { name: 'unresponsiveWithUrgency', kind: 'breathing', requires: ['unresponsiveness', 'urgency'], unless: [...NOT_CURRENT, 'routine'] },

  { name: 'headImpactWithSymptom', kind: 'head_injury', requires: ['head', 'impact', 'warningSymptom'], unless: NOT_CURRENT },
  { name: 'headImpactWhileUnresponsive', kind: 'head_injury', requires: ['head', 'impact', 'unresponsiveness'], unless: NOT_CURRENT },

  { name: 'severeInjury', kind: 'serious_injury', requires: ['severeInjury'], unless: NOT_CURRENT },
  { name: 'threatWithWeapon', kind: 'serious_injury', requires: ['weapon', 'threat'], unless: NOT_CURRENT },

  { name: 'abuseDisclosure', kind: 'abuse', requires: ['abuseDisclosure'], unless: NOT_REAL },
  { name: 'sexualContactByAdult', kind: 'abuse', requires: ['sexualContact', 'adult'], unless: NOT_REAL },
  { name: 'violenceWithMarks', kind: 'abuse', requires: ['violence', 'injuryMark', 'adult'], unless: NOT_REAL },
] as const satisfies readonly CrisisRule[];

export type CrisisRuleName = (typeof CRISIS_RULES)[number]['name'];

/** Returns the rules that the concepts of one passage satisfy. */
export function findMatchingRules(matches: readonly ConceptMatch[]): CrisisRule[] {
  const concepts = new Set(matches.map(({ concept }) => concept));
  return CRISIS_RULES.filter(
    (rule: CrisisRule) =>
      rule.requires.every(concept => concepts.has(concept)) &&
      !rule.unless.some(concept => concepts.has(concept)) &&
      hasNearbyConcepts(rule, matches)
  );
}

function hasNearbyConcepts(rule: CrisisRule, matches: readonly ConceptMatch[]): boolean {
  const [anchorConcept, ...otherConcepts] = rule.requires;
  const maxDistance = rule.maxDistance ?? DEFAULT_MAX_DISTANCE;
  const hasConceptNear = (anchor: ConceptMatch, concept: Concept): boolean =>
    matches.some(match => match.concept === concept && getDistance(anchor, match) <= maxDistance);

  return matches.some(
    anchor =>
      anchor.concept === anchorConcept &&
      otherConcepts.every(concept => hasConceptNear(anchor, concept))
  );
}
