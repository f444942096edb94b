import type { Parsed } from './decimal';
import { problemsOf, type Problems } from './fields';
import { parseMeasure, parsePackages, VOLUME, WEIGHT } from './measures';
import { parseMoney } from './money';
import { mapFields, MONEY_FIELDS, TEXT_FIELDS, type WaybillForm } from './waybill-form';
import { waybillContentSchema, type SaveStatus, type WaybillContent } from './waybill-input';
import { ruleProblems } from './waybill-rules';

export type FormReading = { ok: true; content: WaybillContent } | { ok: false; problems: Problems };

const blankToNull = (text: string): string | null => text.trim() || null;

/** The typed values, with zero or null standing in for each one that cannot be read. */
function parseValues(form: WaybillForm, problems: Problems): WaybillContent {
  const read = <Value>(path: string, parsed: Parsed<Value>, instead: Value): Value => {
    if (parsed.ok) return parsed.value;
    problems[path] = parsed.problem;
    return instead;
  };
  // Split amounts stay in the form under other methods, so that switching back loses nothing.
  const unused = (field: string): boolean => field.startsWith('split') && form.settlementMethod !== 'split';

  return {
    ...mapFields(TEXT_FIELDS, (field) => blankToNull(form[field])),
    ...mapFields(MONEY_FIELDS, (field) => (unused(field) ? 0 : read(field, parseMoney(form[field]), 0))),
    settlementMethod: form.settlementMethod,
    cargoLines: form.cargoLines.map((line, at) => ({
      id: line.id,
      name: blankToNull(line.name),
      packages: read(`cargoLines.${at}.packages`, parsePackages(line.packages), 0),
      weightKg: read(`cargoLines.${at}.weightKg`, parseMeasure(line.weightKg, WEIGHT), null),
      volumeM3: read(`cargoLines.${at}.volumeM3`, parseMeasure(line.volumeM3, VOLUME), null),
    })),
    ledgerLines: form.ledgerLines.map((line, at) => ({
      id: line.id,
      direction: line.direction,
      counterparty: blankToNull(line.counterparty),
      label: blankToNull(line.label),
      amountCents: read(`ledgerLines.${at}.amountCents`, parseMoney(line.amountCents), 0),
    })),
  };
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
