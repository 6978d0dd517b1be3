export { createOutputFilter } from './output-filter';
export { mentionsUnsafeTreatment } from './unsafe-treatments';
export { asksForDiagnosis, asksForDose } from './clinical-requests';
export { mentionsRestraint, mentionsRestraintOrSedation, mentionsSedation } from './restraints';
