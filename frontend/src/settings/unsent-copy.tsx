import { MERGE_PARTS, PARTY_FIELDS, type City, type MergePart, type Party, type Waybill } from '@waybills/domain';
import type { ReactElement } from 'react';

import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { FormScroll } from '@/src/components/form-scroll';
import { Sheet } from '@/src/components/sheet';
import { describePart, FIELD_NAMES } from '@/src/editor/changes/wording';
import { useAppSelector } from '@/src/hooks/workspace';
import { describePartyField, PARTY_FIELD_NAMES } from '@/src/parties/party-words';
import { isWaybill } from '@/src/store/pending-op';
import { selectCitiesById } from '@/src/store/select-directory';

function factsOf(record: Waybill | Party, cities: ReadonlyMap<string, City>): [string, string][] {
  if (isWaybill(record)) {
    const parts = Object.keys(MERGE_PARTS) as MergePart[];
    return parts.map((part) => [FIELD_NAMES[part], describePart(part, record, cities)]);
  }
  return PARTY_FIELDS.map((field) => [PARTY_FIELD_NAMES[field], describePartyField(field, record, cities)]);
}

type Props = { title: string; subtitle: string; record: Waybill | Party; onClose(): void };

/** An unsent change that no editor can open, such as one of a branch that was taken away. */
export function UnsentCopy({ title, subtitle, record, onClose }: Props): ReactElement {
  const cities = useAppSelector(selectCitiesById);
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <FormScroll>
        {/* With nothing to focus, a keyboard could not scroll it. */}
        <Card tabIndex={0}>
          {factsOf(record, cities).map(([label, value]) => (
            <Fact key={label} label={label} value={value} />
          ))}
        </Card>
      </FormScroll>
    </Sheet>
  );
}
