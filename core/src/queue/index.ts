export * from './pace';
export * from './position';
export * from './rules';
