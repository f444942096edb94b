import type { Waybill } from './waybill';

/** The order of every waybill list. */
export function newestFirst(a: Pick<Waybill, 'createdAt' | 'id'>, b: Pick<Waybill, 'createdAt' | 'id'>): number {
  if (a.createdAt !== b.createdAt) return a.createdAt > b.createdAt ? -1 : 1;
  return a.id === b.id ? 0 : a.id > b.id ? -1 : 1;
}
