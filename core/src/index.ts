export * from './auction';
export * from './codes';
export * from './contract';
export * from './language';
export * from './money';
export * from './queue';
export * from './time';
