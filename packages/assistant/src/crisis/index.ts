export { detectCrisis } from './detector';
