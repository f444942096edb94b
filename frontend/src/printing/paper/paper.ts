import type { Branch, City, Organization, Waybill } from '@waybills/domain';

/** All that a waybill's pages say. */
export type Paper = {
  waybill: Waybill;
  organization: Organization;
  branch: Branch;
  cities: ReadonlyMap<string, City>;
  watermarks: readonly string[];
};
