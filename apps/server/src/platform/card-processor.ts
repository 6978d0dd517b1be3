export type CardProcessor = object;
