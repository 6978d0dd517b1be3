export * from './merge';
export * from './operations';
export * from './records';
export * from './sheets';
export * from './uploads';
