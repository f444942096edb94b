import { DIRECTION_WORDS, dotted, MONEY_FIELDS, TEXT_FIELDS, type City, type WaybillForm } from '@waybills/domain';
import type { ReactElement } from 'react';

import { branchIds } from '@/constants/test-ids/branches';
import { Fact } from '@/src/components/fact';
import { Section } from '@/src/components/section';
import { describeValue, FIELD_NAMES } from '@/src/editor/changes/wording';
import { useAppSelector } from '@/src/hooks/workspace';
import { selectCitiesById } from '@/src/store/select-directory';

const withUnit = (typed: string, unit: string): string => typed && `${typed} ${unit}`;

/** The text as it was typed, which need not be well-formed. */
function factsOf(form: WaybillForm, cities: ReadonlyMap<string, City>): [label: string, value: string][] {
  const fields = [...TEXT_FIELDS, 'settlementMethod' as const, ...MONEY_FIELDS].filter(
    (field) => form[field] && field !== 'consignorId' && field !== 'consigneeId',
  );
  return [
    ...fields.map((field): [string, string] => [
      FIELD_NAMES[field],
      field.endsWith('Cents') ? form[field] : describeValue(field, form[field], cities),
    ]),
    ...form.cargoLines.map(({ name, packages, weightKg, volumeM3 }, at): [string, string] => [
      `Cargo ${at + 1}`,
      dotted(name, withUnit(packages, 'packages'), withUnit(weightKg, 'kg'), withUnit(volumeM3, 'm³')),
    ]),
    ...form.ledgerLines.map(({ direction, amountCents, label, counterparty }): [string, string] => [
      DIRECTION_WORDS[direction].name,
      dotted(amountCents, label, counterparty),
    ]),
  ];
}

/** Unsaved forms, for a user who has no branch left in which an editor could open them. */
export function StrandedForms(): ReactElement[] {
  const forms = useAppSelector((state) => state.forms);
  const cities = useAppSelector(selectCitiesById);
  return Object.values(forms).map(({ id, form }) => (
    <Section key={id} title="Typed, but never saved" testID={branchIds.stranded}>
      {factsOf(form, cities).map(([label, value], at) => (
        <Fact key={at} label={label} value={value} />
      ))}
    </Section>
  ));
}
