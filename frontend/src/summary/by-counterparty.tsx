import { DIRECTION_WORDS, signedMoney, sumOf, type LedgerDirection } from '@waybills/domain';
import { useState, type ReactElement } from 'react';

import { DIRECTION_TONES } from '@/src/charges/direction-tones';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';

import { NO_COUNTERPARTY, type PartProps } from './figure';
import { FigureRow } from './figure-row';

const FIRST_ROWS = 6;
const MORE_ROWS = 50;

/** The day's receivables or payables, the largest first. */
export function ByCounterparty({
  summary,
  direction,
  onOpen,
}: PartProps & { direction: LedgerDirection }): ReactElement | null {
  const [shown, setShown] = useState(FIRST_ROWS);
  const sums = summary[`${direction}s`];
  if (sums.length === 0) return null;

  const color = DIRECTION_TONES[direction];
  const all = sumOf(
    sums.map((sum) => ({ ...sum, direction })),
    direction,
  );
  return (
    <Section
      title={`${DIRECTION_WORDS[direction].name}s`}
      aside={
        <Text variant="figure" color={color}>
          {signedMoney(all, direction)}
        </Text>
      }
    >
      {sums.slice(0, shown).map(({ counterparty, count, amountCents }) => (
        <FigureRow
          key={counterparty ?? ''}
          of={{ figure: direction, key: counterparty, title: counterparty ?? NO_COUNTERPARTY }}
          count={count}
          amount={signedMoney(amountCents, direction)}
          color={color}
          onOpen={onOpen}
        />
      ))}
      {sums.length > shown && (
        <Button kind="plain" label={`Show more (${sums.length - shown})`} onPress={() => setShown(shown + MORE_ROWS)} />
      )}
    </Section>
  );
}
