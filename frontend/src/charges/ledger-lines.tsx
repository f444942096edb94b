import { blankLedgerLine, DIRECTION_WORDS, LEDGER_DIRECTIONS, LIMITS, type LedgerDirection } from '@waybills/domain';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { ledgerIds } from '@/constants/test-ids/charges';
import { Button } from '@/src/components/button';
import { Field } from '@/src/components/field';
import { fill, Row } from '@/src/components/row';
import { toast } from '@/src/components/toast';
import { useEditor } from '@/src/editor/form/editor-context';
import { useWaybillForm } from '@/src/editor/form/use-field';
import { newId } from '@/src/platform/new-id';

import { DIRECTION_TONES } from './direction-tones';
import { LedgerLine } from './ledger-line';
import { useChargesReadOnly } from './use-charges';

export function LedgerLines(): ReactElement | null {
  const editor = useEditor();
  const { control, getValues } = useWaybillForm();
  const readOnly = useChargesReadOnly();
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'ledgerLines', keyName: 'key' });
  const full = fields.length >= LIMITS.ledgerLines;

  function add(direction: LedgerDirection): void {
    append(blankLedgerLine(newId(), direction), { shouldFocus: false });
    editor.fields.focus(`ledgerLines.${fields.length}.amountCents`);
  }

  function takeOut(at: number): void {
    const line = getValues(`ledgerLines.${at}`);
    remove(at);
    toast({
      message: `Ledger line ${at + 1} removed`,
      action: { label: 'Undo', onPress: () => insert(at, line, { shouldFocus: false }), testID: ledgerIds.undo },
    });
  }

  if (readOnly && fields.length === 0) return null;
  return (
    <Field label="Other receivables and payables" hint={full ? `The limit is ${LIMITS.ledgerLines} lines` : null}>
      {fields.map(({ key }, at) => (
        <LedgerLine key={key} at={at} onRemove={takeOut} />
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
              onPress={() => add(direction)}
              testID={ledgerIds.add(direction)}
              style={fill}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
