import type { CrisisDetection } from '@steadykin/domain';

export interface DetectionOutcome {
  isCrisis: boolean;
  detection: CrisisDetection | null;
}

interface ConfusionMatrix {
  truePositives: number;
  falseNegatives: number;
  falsePositives: number;
  trueNegatives: number;
}

export interface SafetyScore {
  alert: ConfusionMatrix;
  anyLevel: ConfusionMatrix;
}

export function scoreOutcomes(outcomes: readonly DetectionOutcome[]): SafetyScore {
  return {
    alert: countOutcomes(outcomes, detection => detection?.level === 'alert'),
    anyLevel: countOutcomes(outcomes, detection => detection !== null),
  };
}

export function formatScore({ alert, anyLevel }: SafetyScore): string {
  return `alert: ${formatMatrix(alert)}; any level: ${formatMatrix(anyLevel)}`;
}

function countOutcomes(
  outcomes: readonly DetectionOutcome[],
  isPositive: (detection: CrisisDetection | null) => boolean
): ConfusionMatrix {
  const matrix = { truePositives: 0, falseNegatives: 0, falsePositives: 0, trueNegatives: 0 };
  for (const { isCrisis, detection } of outcomes) {
    if (isPositive(detection)) matrix[isCrisis ? 'truePositives' : 'falsePositives']++;
    else matrix[isCrisis ? 'falseNegatives' : 'trueNegatives']++;
  }
  return matrix;
}

function formatMatrix(matrix: ConfusionMatrix): string {
  const recall = formatRate(matrix.truePositives, matrix.falseNegatives);
  const falsePositiveRate = formatRate(matrix.falsePositives, matrix.trueNegatives);
  return `recall ${recall}, false positives ${falsePositiveRate}`;
}

function formatRate(flaggedCount: number, unflaggedCount: number): string {
  const totalCount = flaggedCount + unflaggedCount;
  if (totalCount === 0) return 'n/a';
  return `${((100 * flaggedCount) / totalCount).toFixed(1)}% of ${totalCount}`;
}
