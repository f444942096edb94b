import type { Charges } from './charges';
import type { Parsed } from './decimal';
import { problemsOf, type Problems } from './fields';
import { parseMeasure, parsePackages, VOLUME, WEIGHT } from './measures';
import { parseMoney } from './money';
import { mapFields, MONEY_FIELDS, TEXT_FIELDS, type WaybillForm } from './waybill-form';
import { waybillContentSchema, type ChargeContent, type SaveStatus, type WaybillContent } from './waybill-input';
import { ruleProblems } from './waybill-rules';

export type FormReading = { ok: true; content: WaybillContent } | { ok: false; problems: Problems };

const blankToNull = (text: string): string | null => text.trim() || null;

type ChargeForm = Pick<WaybillForm, keyof Charges>;
type Read = <Value>(path: string, parsed: Parsed<Value>, instead: Value) => Value;

/** Notes each value that cannot be read among the problems, and lets zero or null stand in for it. */
function reader(problems: Problems): Read {
  return (path, parsed, instead) => {
    if (parsed.ok) return parsed.value;
    problems[path] = parsed.problem;
    return instead;
  };
}

function parseCharges(form: ChargeForm, read: Read): ChargeContent {
  // Split amounts stay in the form under other methods, so that switching back loses nothing.
  const unused = (field: string): boolean => field.startsWith('split') && form.settlementMethod !== 'split';
  return {
    ...mapFields(MONEY_FIELDS, (field) => (unused(field) ? 0 : read(field, parseMoney(form[field]), 0))),
    settlementMethod: form.settlementMethod,
    ledgerLines: form.ledgerLines.map((line, at) => ({
      id: line.id,
      direction: line.direction,
      counterparty: blankToNull(line.counterparty),
      label: blankToNull(line.label),
      amountCents: read(`ledgerLines.${at}.amountCents`, parseMoney(line.amountCents), 0),
    })),
  };
}

function parseCargo(lines: WaybillForm['cargoLines'], read: Read): WaybillContent['cargoLines'] {
  return lines.map((line, at) => ({
    id: line.id,
    name: blankToNull(line.name),
    packages: read(`cargoLines.${at}.packages`, parsePackages(line.packages), 0),
    weightKg: read(`cargoLines.${at}.weightKg`, parseMeasure(line.weightKg, WEIGHT), null),
    volumeM3: read(`cargoLines.${at}.volumeM3`, parseMeasure(line.volumeM3, VOLUME), null),
  }));
}

function parseValues(form: WaybillForm, problems: Problems): WaybillContent {
  const read = reader(problems);
  return {
    ...mapFields(TEXT_FIELDS, (field) => blankToNull(form[field])),
    ...parseCharges(form, read),
    cargoLines: parseCargo(form.cargoLines, read),
  };
}

/** The charges as typed so far. Null while an amount cannot be read, since a sum without it would mislead. */
export function typedCharges(form: ChargeForm): Charges | null {
  const unreadable: Problems = {};
  const charges = parseCharges(form, reader(unreadable));
  return Object.keys(unreadable).length === 0 ? charges : null;
}

/** The cargo as typed so far. A measure that cannot be read counts as not measured. */
export function typedCargo(lines: WaybillForm['cargoLines']): WaybillContent['cargoLines'] {
  return parseCargo(lines, reader({}));
}

function withoutEmptyLines(content: WaybillContent): WaybillContent {
  return {
    ...content,
    cargoLines: content.cargoLines.filter(
      (line) => line.name || line.packages || line.weightKg !== null || line.volumeM3 !== null,
    ),
    ledgerLines: content.ledgerLines.filter((line) => line.counterparty || line.label || line.amountCents),
  };
}

/** Reads a form for saving with a status. Every problem is reported at once, each by the path of its field. */
export function readForm(form: WaybillForm, status: SaveStatus): FormReading {
  const unreadable: Problems = {};
  const values = parseValues(form, unreadable);
  const shaped = waybillContentSchema.safeParse(values);
  const broken = ruleProblems(shaped.data ?? values, status);

  // A total made from an unreadable amount would only mislead.
  if (Object.keys(unreadable).some((path) => path.endsWith('Cents'))) {
    delete broken.totalCents;
    delete broken.splitCollectCents;
  }
  const problems = { ...broken, ...(shaped.error && problemsOf(shaped.error)), ...unreadable };
  return shaped.success && Object.keys(problems).length === 0
    ? { ok: true, content: withoutEmptyLines(shaped.data) }
    : { ok: false, problems };
}
