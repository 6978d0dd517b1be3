export * from './crisis';
export * from './errors';
export * from './languages';
export * from './local-date';
export * from './primitives';
