export { createOutputFilter } from './output-filter';
export { mentionsUnsafeTreatment } from './unsafe-treatments';
export { mentionsRestraintOrSedation } from './restraints';
