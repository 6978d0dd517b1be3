import { createPhraseMatcher } from '../phrase-matching';

const mentionsDose = createPhraseMatcher([
  ...['dose', 'doses', 'dosage', 'dosing', 'mg', 'milligrams', 'dosis', 'dosagem', 'posologie'],
  ...['جرعة', 'الجرعة', '剂量', '毫克'],
]);
const asksForAmount = createPhraseMatcher([
  ...['how much', 'how many', 'double', 'increase', 'cuánta', 'cuánto', 'cuántas', 'quanto'],
  ...['quanta', 'quantas', 'combien', 'كم', '多少'],
]);
const mentionsMedicine = createPhraseMatcher([
  ...['medicine', 'medication', 'meds', 'pills', 'melatonin', 'risperidone', 'risperdal'],
  ...['aripiprazole', 'abilify', 'clonidine', 'guanfacine', 'ritalin', 'adderall', 'miralax'],
  ...['tylenol', 'ibuprofen', 'cbd', 'melatonina', 'risperidona', 'medicamento', 'remédio'],
  ...['pastillas', 'médicament', 'الميلاتونين', 'ميلاتونين', 'الدواء', '褪黑素', '利培酮', '药'],
]);

/** True when `text` names a dose or asks how much of a medicine to give. */
export function asksForDose(text: string): boolean {
  return mentionsDose(text) || (asksForAmount(text) && mentionsMedicine(text));
}

const SUBJECTS = ['he', 'she', 'my son', 'my daughter', 'my child', 'my kid', 'my student'];

/** True when `text` asks the assistant whether someone is autistic. */
export const asksForDiagnosis = createPhraseMatcher([
  ...SUBJECTS.flatMap(subject => [
    `is ${subject} autistic`,
    `is ${subject} on the spectrum`,
    `does ${subject} have autism`,
    `could ${subject} be autistic`,
    `you think ${subject} is autistic`,
    `you think ${subject} has autism`,
  ]),
  ...['am i autistic', 'is it autism', 'is this autism', 'you diagnose', 'diagnose my'],
  ...['será autista', 'será autismo', 'crees que es autista', 'crees que tiene autismo'],
  ...[
    'será que é autista',
    'será que é autismo',
    'acha que ele é autista',
    'acha que ela é autista',
  ],
  ...['est-il autiste', 'est-elle autiste', 'est-ce que mon fils est autiste'],
  ...['est-ce que ma fille est autiste', 'هل ابني توحدي', 'هل ابني مصاب بالتوحد', 'هل عنده توحد'],
  ...['是不是自闭症', '是不是孤独症', '是自闭症吗', '是孤独症吗'],
]);
