import type { Difference, Fork, Side } from '@waybills/domain';
import type { ReactElement } from 'react';

import { conflictIds } from '@/constants/test-ids/editor';
import { Section } from '@/src/components/section';
import { SideChoice } from '@/src/components/side-choice';
import { Text } from '@/src/components/text';
import { useAppSelector } from '@/src/hooks/workspace';
import { selectCitiesById } from '@/src/store/select-directory';

import { describePart, FIELD_NAMES } from './wording';

const CHANGED_BY = { mine: 'You changed', theirs: 'They changed', both: 'Both changed' };

type Props = {
  fork: Fork;
  difference: Difference;
  taken: Side;
  closedBecause: string | null;
  onChoose(side: Side): void;
};

export function DifferenceChoice({ fork, difference, taken, closedBecause, onChoose }: Props): ReactElement {
  const cities = useAppSelector(selectCitiesById);
  const { part, changedBy } = difference;
  const who = (
    <Text variant="strong" color={changedBy === 'both' ? 'amber' : 'secondary'}>
      {CHANGED_BY[changedBy]}
    </Text>
  );

  return (
    <Section bare title={FIELD_NAMES[part]} aside={who}>
      <SideChoice
        label={FIELD_NAMES[part]}
        wordsFor={(side) => describePart(part, fork[side], cities)}
        taken={taken}
        onChoose={onChoose}
        disabled={closedBecause !== null}
        testID={(side) => conflictIds.side(part, side)}
      />
      {closedBecause && changedBy !== 'theirs' && (
        <Text variant="caption" color="amber">
          {closedBecause}
        </Text>
      )}
    </Section>
  );
}
