export * from './attempts';
export * from './deck';
export * from './flashcards';
export * from './outline';
export * from './progress';
export * from './questions';
export * from './server-clock';
export * from './task-topics';
