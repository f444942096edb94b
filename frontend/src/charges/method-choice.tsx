import { METHOD_WORDS, SETTLEMENT_METHODS } from '@waybills/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { chargeIds } from '@/constants/test-ids/charges';
import { ChoiceCapsules } from '@/src/components/choices';
import { Field } from '@/src/components/field';
import { Text } from '@/src/components/text';
import { useWaybillForm } from '@/src/editor/form/use-field';

import { SplitAmounts } from './split-amounts';
import { useChargesReadOnly } from './use-charges';
import { useRemainder } from './use-remainder';

const LABEL = 'Settlement method';

const METHODS = SETTLEMENT_METHODS.map((value) => ({
  value,
  label: METHOD_WORDS[value].name,
  testID: chargeIds.method(value),
}));

export function MethodChoice(): ReactElement {
  const { control } = useWaybillForm();
  const { field } = useController({ control, name: 'settlementMethod' });
  const readOnly = useChargesReadOnly();
  // Held here, so that it outlasts a switch to another method and back.
  const remainder = useRemainder();
  return (
    <>
      <Field label={LABEL}>
        <ChoiceCapsules
          label={LABEL}
          options={METHODS}
          value={field.value}
          onChange={field.onChange}
          readOnly={readOnly}
        />
        <Text color="secondary" aria-live="polite" testID={chargeIds.whoPays}>
          {METHOD_WORDS[field.value].whoPays}
        </Text>
      </Field>
      {field.value === 'split' && <SplitAmounts remainder={remainder} />}
    </>
  );
}
