import type { LedgerDirection, SettlementMethod } from './charges';
import type { LocalDate } from './dates';
import type { Scale } from './decimal';
import { formatMeasure, VOLUME, WEIGHT } from './measures';
import { plainMoney, type Cents } from './money';
import type { WaybillContent } from './waybill-input';

export type CargoLineForm = { id: string; name: string; packages: string; weightKg: string; volumeM3: string };
export type LedgerLineForm = {
  id: string;
  direction: LedgerDirection;
  counterparty: string;
  label: string;
  amountCents: string;
};

/**
 * A waybill as typed. Fields keep the names of the waybill's, so that a problem's path finds its field, but all hold
 * text: `freightCents` here is `"19.99"`.
 */
export type WaybillForm = Record<
  Exclude<keyof WaybillContent, 'settlementMethod' | 'cargoLines' | 'ledgerLines'>,
  string
> & {
  settlementMethod: SettlementMethod;
  cargoLines: CargoLineForm[];
  ledgerLines: LedgerLineForm[];
};

export const TEXT_FIELDS = [
  'number',
  'customerRef',
  'date',
  'originCityId',
  'destCityId',
  'consignorId',
  'consignorName',
  'consignorPhone',
  'consignorAddress',
  'consigneeId',
  'consigneeName',
  'consigneePhone',
  'consigneeAddress',
  'remarks',
] as const;

export const MONEY_FIELDS = [
  'splitPrepaidCents',
  'splitCollectCents',
  'freightCents',
  'otherFeesCents',
  'codCents',
] as const;

export function mapFields<Field extends string, Value>(
  fields: readonly Field[],
  valueOf: (field: Field) => Value,
): Record<Field, Value> {
  return Object.fromEntries(fields.map((field) => [field, valueOf(field)])) as Record<Field, Value>;
}

export function blankCargoLine(id: string): CargoLineForm {
  return { id, name: '', packages: '', weightKg: '', volumeM3: '' };
}

export function blankLedgerLine(id: string, direction: LedgerDirection): LedgerLineForm {
  return { id, direction, counterparty: '', label: '', amountCents: '' };
}

type Start = { date: LocalDate; originCityId: string; settlementMethod: SettlementMethod; cargoLineId: string };

export function blankForm({ cargoLineId, ...start }: Start): WaybillForm {
  return {
    ...mapFields([...TEXT_FIELDS, ...MONEY_FIELDS], () => ''),
    ...start,
    cargoLines: [blankCargoLine(cargoLineId)],
    ledgerLines: [],
  };
}

const moneyText = (cents: Cents): string => (cents === 0 ? '' : plainMoney(cents));
const measureText = (measure: number | null, scale: Scale): string =>
  measure === null ? '' : formatMeasure(measure, scale);

export function formOf(content: WaybillContent): WaybillForm {
  return {
    ...mapFields(TEXT_FIELDS, (field) => content[field] ?? ''),
    ...mapFields(MONEY_FIELDS, (field) => moneyText(content[field])),
    settlementMethod: content.settlementMethod,
    cargoLines: content.cargoLines.map((line) => ({
      id: line.id,
      name: line.name ?? '',
      packages: line.packages === 0 ? '' : String(line.packages),
      weightKg: measureText(line.weightKg, WEIGHT),
      volumeM3: measureText(line.volumeM3, VOLUME),
    })),
    ledgerLines: content.ledgerLines.map((line) => ({
      id: line.id,
      direction: line.direction,
      counterparty: line.counterparty ?? '',
      label: line.label ?? '',
      amountCents: moneyText(line.amountCents),
    })),
  };
}

/** A new waybill like an old one. The numbers belong to the old shipment, so they are left blank. */
export function repeatForm(content: WaybillContent, date: LocalDate): WaybillForm {
  return { ...formOf(content), number: '', customerRef: '', date };
}

type Typed = Record<string, string | Record<string, string>[]>;

/** Whether two forms, or two of their lines, read the same to the letter. */
export function sameTyping(a: Typed, b: Typed): boolean {
  return Object.entries(a).every(([field, mine]) => {
    const other = b[field];
    if (!Array.isArray(mine) || !Array.isArray(other)) return field === 'id' || mine === other;
    return mine.length === other.length && mine.every((line, at) => sameTyping(line, other[at]!));
  });
}
