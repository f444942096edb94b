import { formatMoney, LEDGER_DIRECTIONS } from '@waybills/domain';
import type { ReactElement } from 'react';

import { summaryIds } from '@/constants/test-ids/summary';
import { Section } from '@/src/components/section';
import { EmptyState } from '@/src/components/states';

import { ByCounterparty } from './by-counterparty';
import { ByMethod } from './by-method';
import type { PartProps } from './figure';
import { FigureRow } from './figure-row';
import { Takings } from './takings';

export function DayFigures(props: PartProps): ReactElement {
  const { count, drafts, voids } = props.summary;
  return (
    <>
      {count === 0 ? (
        <EmptyState
          icon="cash-outline"
          title="Nothing submitted on this day"
          hint="A waybill counts on the day that it was submitted. Choose another day above."
          testID={summaryIds.empty}
        />
      ) : (
        <>
          <Takings {...props} />
          <ByMethod {...props} />
          <ByClerk {...props} />
          {LEDGER_DIRECTIONS.map((direction) => (
            <ByCounterparty key={direction} direction={direction} {...props} />
          ))}
        </>
      )}
      {drafts.count + voids.count > 0 && <NotCounted {...props} />}
    </>
  );
}

function ByClerk({ summary, onOpen }: PartProps): ReactElement {
  return (
    <Section title="By clerk">
      {summary.byClerk.map(({ userId, name, count, totalCents, dueNowCents }) => (
        <FigureRow
          key={userId}
          of={{ figure: 'clerk', key: userId, title: name }}
          count={count}
          note={`due now ${formatMoney(dueNowCents)}`}
          amount={formatMoney(totalCents)}
          onOpen={onOpen}
        />
      ))}
    </Section>
  );
}

function NotCounted({ summary, onOpen }: PartProps): ReactElement {
  const row = (figure: 'drafts' | 'voids', title: string): ReactElement => (
    <FigureRow
      of={{ figure, title }}
      count={summary[figure].count}
      amount={formatMoney(summary[figure].totalCents)}
      color="secondary"
      onOpen={onOpen}
    />
  );
  return (
    <Section title="Not counted">
      {row('drafts', 'Drafts')}
      {row('voids', 'Voided')}
    </Section>
  );
}
