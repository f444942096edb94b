export { BRANCHES, cityId, EASTBANK, PEARL, USERS } from '../demo';
export * from './database';
export * from './inputs';
export * from './server';
