import { blankLedgerLine, DIRECTION_WORDS, LEDGER_DIRECTIONS, LIMITS } from '@waybills/domain';
import type { ReactElement } from 'react';

import { ledgerIds } from '@/constants/test-ids/charges';
import { Button } from '@/src/components/button';
import { Field } from '@/src/components/field';
import { fill, Row } from '@/src/components/row';
import { useLines } from '@/src/editor/form/use-lines';
import { newId } from '@/src/platform/new-id';

import { DIRECTION_TONES } from './direction-tones';
import { LedgerLine } from './ledger-line';
import { useChargesReadOnly } from './use-charges';

export function LedgerLines(): ReactElement | null {
  const readOnly = useChargesReadOnly();
  const { ids, add, remove, removed } = useLines('ledgerLines');
  const full = ids.length >= LIMITS.ledgerLines;

  if (readOnly && ids.length === 0) return null;
  return (
    <Field label="Other receivables and payables" hint={full ? `The limit is ${LIMITS.ledgerLines} lines` : null}>
      {ids.map((id, at) => (
        <LedgerLine key={id} at={at} onRemove={remove} />
      ))}
      {!readOnly && (
        <Row>
          {LEDGER_DIRECTIONS.map((direction) => (
            <Button
              key={direction}
              kind="washed"
              tone={DIRECTION_TONES[direction]}
              icon={direction === 'receivable' ? 'add' : 'remove'}
              label={DIRECTION_WORDS[direction].name}
              aria-label={`Add a ${direction}`}
              disabled={full}
              onPress={() => add(blankLedgerLine(newId(), direction), 'amountCents')}
              testID={ledgerIds.add(direction)}
              style={fill}
            />
          ))}
        </Row>
      )}
      {removed && !readOnly && !full && (
        <Button
          kind="washed"
          tone="amber"
          icon="arrow-undo-outline"
          label={`Restore ledger line ${removed.at + 1}`}
          onPress={removed.restore}
          testID={ledgerIds.undo}
        />
      )}
    </Field>
  );
}
