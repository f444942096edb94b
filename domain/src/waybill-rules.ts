import { splitShortfall, totalCents, type Charges } from './charges';
import { tooLarge } from './decimal';
import type { Problems } from './fields';
import { formatMoney, MONEY } from './money';
import type { SaveStatus, WaybillContent } from './waybill-input';

const REQUIRED_TO_SUBMIT = {
  number: 'Enter a number, scan one or tap Auto',
  date: 'Choose a date',
  originCityId: 'Choose the origin city',
  destCityId: 'Choose the destination city',
  consignorName: 'Enter the consignor’s name',
  consigneeName: 'Enter the consignee’s name',
  consigneePhone: 'Enter the consignee’s phone',
} as const;

export function totalProblem(charges: Charges): string | null {
  const total = totalCents(charges);
  if (total < 0) return 'The total cannot be negative: payables are more than the charges';
  return total > MONEY.maxUnits ? tooLarge(MONEY) : null;
}

export function splitProblem(charges: Charges): string | null {
  const shortfall = splitShortfall(charges);
  if (shortfall === 0) return null;
  const miss = `${formatMoney(Math.abs(shortfall))} ${shortfall > 0 ? 'short of' : 'over'}`;
  return `The split is ${miss} the total of ${formatMoney(totalCents(charges))}`;
}

/** The rules across fields. A draft may be incomplete; a submitted waybill meets them all at every save. */
export function ruleProblems(content: WaybillContent, status: SaveStatus): Problems {
  const problems: Problems = {};
  const report = (path: string, problem: string | null): void => {
    if (problem) problems[path] = problem;
  };

  for (const field of ['cargoLines', 'ledgerLines'] as const) {
    const ids = new Set(content[field].map(({ id }) => id));
    if (ids.size < content[field].length) report(field, 'Two lines have the same id');
  }
  report('totalCents', totalProblem(content));
  if (status === 'draft') return problems;

  for (const [field, problem] of Object.entries(REQUIRED_TO_SUBMIT)) {
    if (content[field as keyof typeof REQUIRED_TO_SUBMIT] === null) report(field, problem);
  }
  if (!content.cargoLines.some(({ packages }) => packages >= 1)) {
    report(content.cargoLines.length > 0 ? 'cargoLines.0.packages' : 'cargoLines', 'Enter at least 1 package');
  }
  report('splitCollectCents', splitProblem(content));
  return problems;
}
