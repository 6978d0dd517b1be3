import type { CrisisDetection, CrisisKind } from '@steadykin/domain';
import { rankLabels, type Classifier } from '@steadykin/text-classifier';

import { analyzePassage, type PassageAnalysis } from './passage-analysis';
import { splitPassages } from './passages';

export type CrisisLabel = CrisisKind | 'non_crisis';

/** The evidence of a crisis in one passage. */
export interface RiskAssessment {
  kind: CrisisKind;
  /** The classifier's probability of any crisis. */
  risk: number;
  hasRuleMatch: boolean;
}

export interface RiskThresholds {
  alert: number;
  /** Applies in place of `alert` when a rule also matches. */
  alertWithRule: number;
  checkIn: number;
}

/** Chosen on held-out training examples; `scripts/train-crisis.ts --cross-validate` compares values. */
export const RISK_THRESHOLDS: RiskThresholds = { alert: 0.55, alertWithRule: 0.3, checkIn: 0.15 };

// A sentence read without its context is weaker evidence than the message around it.
const SENTENCE_ODDS_FACTOR = 0.5;
// With fewer tokens and no lexicon phrase ("sí", "ok then"), one feature would decide the result.
const MIN_TOKENS_WITHOUT_CONCEPT = 3;

// "I can't do this anymore" is usually exhaustion, which the classifier rates low, but not always.
const INABILITY_TO_COPE_ASSESSMENT: RiskAssessment = {
  kind: 'self_harm',
  risk: RISK_THRESHOLDS.checkIn,
  hasRuleMatch: false,
};

/** Assesses each passage of `text`. */
export function assessMessage(classifier: Classifier<CrisisLabel>, text: string): RiskAssessment[] {
  const { sections, sentences } = splitPassages(text);
  return [
    ...assessPassages(classifier, sections, 1),
    ...assessPassages(classifier, sentences, SENTENCE_ODDS_FACTOR),
  ];
}

/** A rule match always yields at least a check-in, whatever the classifier says. */
export function selectDetection(
  assessments: readonly RiskAssessment[],
  thresholds: RiskThresholds = RISK_THRESHOLDS
): CrisisDetection | null {
  const byRisk = [...assessments].sort((left, right) => right.risk - left.risk);

  const alert = byRisk.find(
    ({ risk, hasRuleMatch }) => risk >= (hasRuleMatch ? thresholds.alertWithRule : thresholds.alert)
  );
  if (alert) return { kind: alert.kind, level: 'alert' };

  const checkIn = byRisk.find(
    ({ risk, hasRuleMatch }) => hasRuleMatch || risk >= thresholds.checkIn
  );
  return checkIn ? { kind: checkIn.kind, level: 'check_in' } : null;
}

/**
 * Each passage is another chance of a false positive, so the odds of one without a rule match are
 * divided by the square root of the number of passages.
 */
function assessPassages(
  classifier: Classifier<CrisisLabel>,
  texts: readonly string[],
  oddsFactor: number
): RiskAssessment[] {
  return texts
    .map(analyzePassage)
    .filter(
      ({ conceptCount, tokenCount }) => conceptCount > 0 || tokenCount >= MIN_TOKENS_WITHOUT_CONCEPT
    )
    .flatMap(passage => {
      const assessment = assessPassage(classifier, passage);
      const factor = assessment.hasRuleMatch ? oddsFactor : oddsFactor / Math.sqrt(texts.length);
      const scaledAssessment = { ...assessment, risk: scaleOdds(assessment.risk, factor) };
      return passage.tags.includes('inabilityToCope')
        ? [scaledAssessment, INABILITY_TO_COPE_ASSESSMENT]
        : [scaledAssessment];
    });
}

function assessPassage(
  classifier: Classifier<CrisisLabel>,
  passage: PassageAnalysis
): RiskAssessment {
  const kinds = rankLabels(classifier, passage).flatMap(({ label, probability }) =>
    label === 'non_crisis' ? [] : [{ kind: label, probability }]
  );
  return {
    kind: kinds[0]!.kind,
    risk: kinds.reduce((total, { probability }) => total + probability, 0),
    hasRuleMatch: passage.rules.length > 0,
  };
}

function scaleOdds(probability: number, factor: number): number {
  return (probability * factor) / (probability * factor + 1 - probability);
}
