import type { Engine } from '../../db';
import { postgresIndex } from './postgres-index';
import { sqliteIndex } from './sqlite-index';
import type { SearchIndex } from './types';

export const SEARCH_INDEX: Record<Engine, SearchIndex> = { sqlite: sqliteIndex, postgres: postgresIndex };

export * from './matching';
export * from './tokens';
export type * from './types';
