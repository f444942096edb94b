import type { Waybill } from '../waybill';
import { waybillInputSchema, type WaybillInput } from '../waybill-input';
import { afterSave } from '../writes';

/** A made-up waybill that is complete enough to submit. */
export function sampleInput(changes: Partial<WaybillInput> = {}): WaybillInput {
  const input = waybillInputSchema.parse({
    branchId: 'branch-sh',
    status: 'submitted',
    version: 0,
    number: 'SH01250314-0007',
    date: '2025-03-14',
    originCityId: 'city-sh',
    destCityId: 'city-hz',
    consignorName: 'Sample Tools Ltd',
    consigneeName: 'Sample Hardware',
    consigneePhone: '021 5555 0100',
    cargoLines: [{ name: 'Spanners', packages: 3, weightKg: 12.5 }],
    freightCents: 20_000,
  });
  return { ...input, ...changes };
}

/** The sample as the server would hold it after one save. */
export function sampleWaybill(changes: Partial<Waybill> = {}): Waybill {
  const stamp = {
    id: changes.id ?? '00000000-0000-4000-8000-000000000001',
    orgId: 'org',
    userId: 'user-clerk',
    at: '2025-03-14T02:00:00.000Z',
    today: '2025-03-14',
  };
  return { ...afterSave(null, sampleInput(), stamp), ...changes };
}
