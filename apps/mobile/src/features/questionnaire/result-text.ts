import {
  QUESTIONNAIRE_ITEM_COUNT,
  type QuestionnaireResult,
} from '@steadykin/domain/questionnaire';
import type { TFunction } from 'i18next';

type Translate = TFunction<'questionnaire'>;

/** Loss of skills overrides the advice of a low or medium band. */
export function getHeadline({ band, hasSkillLoss }: QuestionnaireResult, t: Translate): string {
  return t('result.headline', {
    band: t(`bands.${band}`),
    advice: t(hasSkillLoss && band !== 'high' ? 'advice.skillLoss' : `advice.${band}`),
  });
}

export function getScoreText({ childAgeMonths, score }: QuestionnaireResult, t: Translate): string {
  return t('result.score', { months: childAgeMonths, score, total: QUESTIONNAIRE_ITEM_COUNT });
}
