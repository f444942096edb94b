import { formatDate, formatMeasure, sumCargo, VOLUME, WEIGHT, type Scale, type Waybill } from '@waybills/domain';

import { boxesBlock } from './boxes';
import type { Block } from './paginate';
import type { Paper } from './paper';
import { tableBlocks, type Column } from './table';

const CARGO_COLUMNS: Column[] = [
  { title: 'No.', kind: 'index' },
  { title: 'Cargo', kind: 'grow' },
  { title: 'Packages', kind: 'figure' },
  { title: 'Weight (kg)', kind: 'figure' },
  { title: 'Volume (m³)', kind: 'figure' },
];

const measure = (value: number | null, scale: Scale): string => (value ? formatMeasure(value, scale) : '—');

function cargoBlocks({ cargoLines }: Waybill): Block[] {
  const figures = (line: { packages: number; weightKg: number | null; volumeM3: number | null }): string[] => [
    String(line.packages),
    measure(line.weightKg, WEIGHT),
    measure(line.volumeM3, VOLUME),
  ];
  const rows = cargoLines.map((line, at) => [String(at + 1), line.name ?? '—', ...figures(line)]);
  return tableBlocks(CARGO_COLUMNS, rows, [null, 'All cargo', ...figures(sumCargo(cargoLines))]);
}

/** What goes from where to where, between whom. */
export function shipmentBlocks({ waybill, cities }: Paper): Block[] {
  const cityName = (id: string | null): string | undefined => cities.get(id ?? '')?.name;
  return [
    ...(waybill.status === 'voided' ? [boxesBlock([{ caption: 'Voided because', name: waybill.voidReason }])] : []),
    boxesBlock([
      { caption: 'From', name: cityName(waybill.originCityId) },
      { caption: 'To', name: cityName(waybill.destCityId) },
      { caption: 'Date', name: waybill.date && formatDate(waybill.date) },
      { caption: 'Customer order no.', name: waybill.customerRef },
    ]),
    boxesBlock([
      {
        caption: 'Consignor',
        name: waybill.consignorName,
        details: [waybill.consignorPhone, waybill.consignorAddress],
      },
      {
        caption: 'Consignee',
        name: waybill.consigneeName,
        details: [waybill.consigneePhone, waybill.consigneeAddress],
      },
    ]),
    ...cargoBlocks(waybill),
  ];
}

export function remarksBlocks({ remarks }: Waybill): Block[] {
  const paragraphs = remarks?.match(/\S.*/g) ?? [];
  return tableBlocks(
    [{ title: 'Remarks', kind: 'grow' }],
    paragraphs.map((paragraph) => [paragraph]),
  );
}
