export * from './files';
export * from './guides';
