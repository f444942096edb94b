import { CHARGES_CLOSED_REASON } from '@waybills/domain';
import type { ReactElement } from 'react';

import { chargeIds } from '@/constants/test-ids/charges';
import { Card } from '@/src/components/card';
import { Notice } from '@/src/components/notice';
import { fill, Row } from '@/src/components/row';
import { Section } from '@/src/components/section';
import { useEditor } from '@/src/editor/form/editor-context';

import { LastFreight } from './last-freight';
import { LedgerLines } from './ledger-lines';
import { MethodChoice } from './method-choice';
import { MoneyField } from './money-field';
import { UnitPrices } from './unit-prices';
import { useChargesReadOnly } from './use-charges';
import { Working } from './working';

export function ChargesSection(): ReactElement {
  const { chargesClosed } = useEditor();
  const readOnly = useChargesReadOnly();
  return (
    <Section bare number={4} title="Charges" testID={chargeIds.section}>
      <Card>
        {chargesClosed && (
          <Notice icon="lock-closed-outline" message={CHARGES_CLOSED_REASON} testID={chargeIds.closed} />
        )}
        <Row>
          <MoneyField path="freightCents" label="Freight" testID={chargeIds.freight} style={fill} />
          <MoneyField path="otherFeesCents" label="Other fees" testID={chargeIds.otherFees} style={fill} />
        </Row>
        <UnitPrices />
        {!readOnly && <LastFreight />}
      </Card>
      <Card>
        <MethodChoice />
      </Card>
      <Card>
        <LedgerLines />
        <MoneyField
          path="codCents"
          label="Cash on delivery (optional)"
          hint="The price of the goods, collected for the consignor. Not part of the total."
          testID={chargeIds.cod}
        />
      </Card>
      <Working />
    </Section>
  );
}
