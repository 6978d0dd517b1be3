export { listChoices } from './choices';
export { advanceDialogue, OPENING_TURN, preloadDialogue } from './dialogue';
export { createRewordingRequest, isAcceptableRewording, isRewordable } from './rewording';
export { formatLine, type LineKey } from './script';
export { classifySituation } from './situation-classifier';
export { createCallSummary, formatSummaryMarkdown, type CallSummary } from './summary';
