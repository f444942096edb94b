import { DIRECTION_WORDS, LEDGER_DIRECTIONS, type LedgerDirection } from '@waybills/domain';
import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ledgerIds } from '@/constants/test-ids/charges';
import { Segments, type Choice } from '@/src/components/choices';
import { Field } from '@/src/components/field';
import { LineCard } from '@/src/components/line-card';
import { Row } from '@/src/components/row';
import { inks, Text } from '@/src/components/text';
import { useEditor } from '@/src/editor/form/editor-context';
import { SuggestingField } from '@/src/editor/form/suggesting-field';
import { useWaybillForm } from '@/src/editor/form/use-field';
import { useWorkspace } from '@/src/hooks/workspace';
import { space } from '@/src/theme';

import { DIRECTION_TONES } from './direction-tones';
import { selectPastLines, suggestCounterparties, suggestLabels, type Asked } from './ledger-words';
import { MoneyField } from './money-field';
import { useChargesReadOnly } from './use-charges';

const directionsOf = (at: number): Choice<LedgerDirection>[] =>
  LEDGER_DIRECTIONS.map((value) => ({
    value,
    label: DIRECTION_WORDS[value].name,
    tone: DIRECTION_TONES[value],
    testID: ledgerIds.direction(value, at),
  }));

export const LedgerLine = memo(function LedgerLine({
  at,
  onRemove,
}: {
  at: number;
  onRemove(at: number): void;
}): ReactElement {
  const { store } = useWorkspace();
  const { branch } = useEditor();
  const { control, getValues } = useWaybillForm();
  const readOnly = useChargesReadOnly();
  const { value: direction, onChange } = useController({ control, name: `ledgerLines.${at}.direction` }).field;
  const tone = DIRECTION_TONES[direction];
  const asked = (typed: string): Asked => ({
    typed,
    direction,
    pastLines: selectPastLines(store.getState(), branch.id),
  });

  return (
    <LineCard
      title={`Ledger line ${at + 1}`}
      tone={tone}
      onRemove={readOnly ? undefined : () => onRemove(at)}
      removeTestID={ledgerIds.remove(at)}
      testID={ledgerIds.line(at)}
    >
      <Row wrap>
        <Field label="Direction" style={styles.direction}>
          <Segments
            label="Direction"
            options={directionsOf(at)}
            value={direction}
            onChange={onChange}
            readOnly={readOnly}
          />
        </Field>
        <MoneyField
          path={`ledgerLines.${at}.amountCents`}
          label="Amount"
          leading={
            <Text variant="heading" color={tone} style={styles.sign}>
              {DIRECTION_WORDS[direction].sign}
            </Text>
          }
          testID={ledgerIds.amount(at)}
          style={styles.amount}
          inputStyle={[inks[tone], styles.digits]}
        />
      </Row>
      <SuggestingField
        path={`ledgerLines.${at}.label`}
        label="Label"
        placeholder="What for"
        suggest={(typed) => suggestLabels(asked(typed))}
        readOnly={readOnly}
        testID={ledgerIds.label(at)}
      />
      <SuggestingField
        path={`ledgerLines.${at}.counterparty`}
        label="Counterparty"
        placeholder={direction === 'receivable' ? 'From whom' : 'To whom'}
        suggest={(typed) => suggestCounterparties(asked(typed), getValues(['consignorName', 'consigneeName']))}
        readOnly={readOnly}
        testID={ledgerIds.counterparty(at)}
      />
    </LineCard>
  );
});

// Side by side where they fit, and one above the other on a narrow phone.
const styles = StyleSheet.create({
  direction: { flexGrow: 1, flexBasis: 176 },
  amount: { flexGrow: 1, flexBasis: 118 },
  sign: { paddingLeft: space.sm },
  digits: { paddingHorizontal: space.xs },
});
