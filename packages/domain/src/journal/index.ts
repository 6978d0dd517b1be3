export * from './journal-entry';
export * from './patterns';
