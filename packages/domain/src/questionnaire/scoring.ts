export const MIN_CHILD_AGE_MONTHS = 16;
export const MAX_CHILD_AGE_MONTHS = 48;
export const QUESTIONNAIRE_ITEM_COUNT = 20;
const SKILL_LOSS_ITEM_ID = 'skill_loss';

export const BANDS = ['low', 'medium', 'high'] as const;
export type Band = (typeof BANDS)[number];

const MIN_MEDIUM_SCORE = 3;
const MIN_HIGH_SCORE = 8;

export interface QuestionnaireScore {
  score: number;
  band: Band;
  hasSkillLoss: boolean;
}

export function getBand(score: number): Band {
  if (score >= MIN_HIGH_SCORE) return 'high';
  return score >= MIN_MEDIUM_SCORE ? 'medium' : 'low';
}

/** `answers` is parallel to `items`. */
export function scoreQuestionnaire(
  items: { id: string; concernAnswer: boolean }[],
  answers: boolean[]
): QuestionnaireScore {
  const concerns = items.filter((item, index) => answers[index] === item.concernAnswer);
  return {
    score: concerns.length,
    band: getBand(concerns.length),
    hasSkillLoss: concerns.some(item => item.id === SKILL_LOSS_ITEM_ID),
  };
}
