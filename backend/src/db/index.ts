export * from './errors';
export * from './instant';
export * from './one-of';
export * from './open';
export * from './prepared';
export { IN_MEMORY } from './sqlite/connection';
export type * from './tables';
export type * from './types';
