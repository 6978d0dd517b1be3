import type { Band } from './scoring';

export type NextStep =
  | 'doctorForSkillLoss'
  | 'doctorForEvaluation'
  | 'doctorForScreening'
  | 'doctorIfWorried'
  | 'usEarlyIntervention'
  | 'usSchoolDistrict'
  | 'gbHealthVisitor'
  | 'caProvincialServices'
  | 'auChildHealthNurse'
  | 'localServices'
  | 'hearingTest'
  | 'repeatAtAgeTwo'
  | 'keepPlaying';

interface NextStepInput {
  band: Band;
  hasSkillLoss: boolean;
  childAgeMonths: number;
}

const SECOND_BIRTHDAY_MONTHS = 24;
/** In the US, the school district takes over from early intervention at this age. */
const THIRD_BIRTHDAY_MONTHS = 36;

const DOCTOR_STEPS: Record<Band, NextStep> = {
  low: 'doctorIfWorried',
  medium: 'doctorForScreening',
  high: 'doctorForEvaluation',
};

function getReferralStep(country: string | null, childAgeMonths: number): NextStep {
  switch (country) {
    case 'US':
      return childAgeMonths < THIRD_BIRTHDAY_MONTHS ? 'usEarlyIntervention' : 'usSchoolDistrict';
    case 'GB':
      return 'gbHealthVisitor';
    case 'CA':
      return 'caProvincialServices';
    case 'AU':
      return 'auChildHealthNurse';
    default:
      return 'localServices';
  }
}

/** Most urgent first. Loss of skills leads to a doctor in every band. */
export function listNextSteps(
  { band, hasSkillLoss, childAgeMonths }: NextStepInput,
  country: string | null
): NextStep[] {
  const referralStep = getReferralStep(country, childAgeMonths);
  if (band === 'low' && !hasSkillLoss) {
    const repeatSteps: NextStep[] =
      childAgeMonths < SECOND_BIRTHDAY_MONTHS ? ['repeatAtAgeTwo'] : [];
    return ['keepPlaying', ...repeatSteps, DOCTOR_STEPS.low, referralStep];
  }
  return [
    hasSkillLoss ? 'doctorForSkillLoss' : DOCTOR_STEPS[band],
    referralStep,
    'hearingTest',
    'keepPlaying',
  ];
}
