import {
  dotted,
  formatDate,
  formatMeasure,
  formatMoney,
  MERGE_PARTS,
  METHOD_WORDS,
  plural,
  signedMoney,
  totalCents,
  VOLUME,
  WEIGHT,
  type City,
  type FieldChange,
  type MergePart,
  type SettlementMethod,
  type WaybillContent,
} from '@waybills/domain';

type Cities = ReadonlyMap<string, City>;
type CargoLine = WaybillContent['cargoLines'][number];
type LedgerLine = WaybillContent['ledgerLines'][number];

export const FIELD_NAMES: Record<FieldChange['field'] | MergePart, string> = {
  number: 'Waybill number',
  customerRef: 'Customer order number',
  date: 'Date',
  originCityId: 'Origin',
  destCityId: 'Destination',
  consignorId: 'Consignor’s address book entry',
  consignorName: 'Consignor',
  consignorPhone: 'Consignor’s phone',
  consignorAddress: 'Consignor’s address',
  consigneeId: 'Consignee’s address book entry',
  consigneeName: 'Consignee',
  consigneePhone: 'Consignee’s phone',
  consigneeAddress: 'Consignee’s address',
  cargoLines: 'Cargo',
  charges: 'Charges',
  settlementMethod: 'Settlement',
  splitPrepaidCents: 'Split, prepaid',
  splitCollectCents: 'Split, collect',
  freightCents: 'Freight',
  otherFeesCents: 'Other fees',
  ledgerLines: 'Receivables and payables',
  codCents: 'Cash on delivery',
  totalCents: 'Total',
  remarks: 'Remarks',
  status: 'Status',
  voidReason: 'Reason',
};

export function describeMeasures({ packages, weightKg, volumeM3 }: Omit<CargoLine, 'id' | 'name'>): string {
  return dotted(
    plural(packages, 'package'),
    weightKg && `${formatMeasure(weightKg, WEIGHT)} kg`,
    volumeM3 && `${formatMeasure(volumeM3, VOLUME)} m³`,
  );
}

const describeCargo = (line: CargoLine): string => dotted(line.name, describeMeasures(line));
const describeLedger = (line: LedgerLine): string =>
  dotted(signedMoney(line.amountCents, line.direction), line.label, line.counterparty);

/** A stored value in the counter's words, a line for each of a list's lines. */
export function describeValue(field: FieldChange['field'], value: unknown, cities: Cities): string {
  if (value === null || (Array.isArray(value) && value.length === 0)) return '—';
  if (field.endsWith('Cents')) return formatMoney(value as number);
  if (field.endsWith('CityId')) return cities.get(value as string)?.name ?? 'Unknown city';
  if (field === 'date') return formatDate(value as string);
  if (field === 'settlementMethod') return METHOD_WORDS[value as SettlementMethod].name;
  if (field === 'cargoLines') return (value as CargoLine[]).map(describeCargo).join('\n');
  if (field === 'ledgerLines') return (value as LedgerLine[]).map(describeLedger).join('\n');
  return String(value);
}

export function describePart(part: MergePart, content: WaybillContent, cities: Cities): string {
  if (part !== 'charges') return describeValue(part, content[part], cities);
  const lines = MERGE_PARTS.charges.map((field) => {
    const value = content[field];
    if (Array.isArray(value)) return value.map(describeLedger).join('\n');
    const words = describeValue(field, value, cities);
    return field === 'settlementMethod' ? words : value !== 0 && `${FIELD_NAMES[field]} ${words}`;
  });
  return [...lines, `Total ${formatMoney(totalCents(content))}`].filter(Boolean).join('\n');
}
