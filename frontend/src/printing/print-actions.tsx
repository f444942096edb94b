import { plural } from '@waybills/domain';
import type { ReactElement } from 'react';

import { printIds } from '@/constants/test-ids/print';
import { Button } from '@/src/components/button';
import { Footer } from '@/src/components/form-scroll';
import { Notice } from '@/src/components/notice';
import { fill, Row } from '@/src/components/row';
import { Text } from '@/src/components/text';

import type { Printing } from './use-printing';

type Props = { printing: Printing; count: number; onPrint(): void };

export function PrintActions({ printing, count, onPrint }: Props): ReactElement {
  const { step } = printing;
  return (
    <Footer>
      {step.kind === 'failed' && (
        <Notice tone="red" message="The print failed. Go through the checks and try again." testID={printIds.problem} />
      )}
      {step.kind === 'notCounted' && (
        <Notice tone="red" title="The print was not counted" message={step.message} testID={printIds.problem} />
      )}
      {'onPaper' in step ? (
        <>
          <Text variant="heading" role="alert" aria-live="polite">
            Did it print?
          </Text>
          <Row>
            <Button
              kind="outlined"
              label="Didn't print"
              onPress={printing.denyPrinted}
              testID={printIds.notPrinted}
              style={fill}
            />
            <Button
              icon="checkmark"
              label="Printed"
              onPress={() => printing.confirmPrinted(step.onPaper)}
              testID={printIds.printed}
              style={fill}
            />
          </Row>
        </>
      ) : (
        <Button
          icon="print"
          label={`Print ${plural(count, 'copy', 'copies')}`}
          disabled={count === 0}
          busy={step.kind === 'busy'}
          onPress={onPrint}
          testID={printIds.start}
        />
      )}
    </Footer>
  );
}
