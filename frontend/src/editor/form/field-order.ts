import type { WaybillForm } from '@waybills/domain';
import type { FieldPathByValue } from 'react-hook-form';

export type TextPath = FieldPathByValue<WaybillForm, string>;

function linePaths(list: string, count: number, fields: string[]): string[] {
  return [list, ...Array.from({ length: count }, (_, at) => fields.map((field) => `${list}.${at}.${field}`)).flat()];
}

/** Every place that can take the focus or show a problem, from the top of the screen down. */
export function fieldOrder({ cargoLines, ledgerLines }: WaybillForm): string[] {
  return [
    'number',
    'customerRef',
    'date',
    'originCityId',
    'destCityId',
    'consignorName',
    'consignorPhone',
    'consignorAddress',
    'consigneeName',
    'consigneePhone',
    'consigneeAddress',
    ...linePaths('cargoLines', cargoLines.length, ['name', 'packages', 'weightKg', 'volumeM3']),
    'freightCents',
    'otherFeesCents',
    'splitPrepaidCents',
    'splitCollectCents',
    ...linePaths('ledgerLines', ledgerLines.length, ['amountCents', 'label', 'counterparty']),
    'codCents',
    'totalCents',
    'remarks',
  ];
}
