import type { ReactElement } from 'react';

import { editorIds } from '@/constants/test-ids/editor';
import { Card } from '@/src/components/card';

import { FormField } from '../form/form-field';

export function RemarksSection(): ReactElement {
  return (
    <Card>
      <FormField
        multiline
        path="remarks"
        label="Remarks"
        placeholder="Optional; printed on every copy"
        testID={editorIds.remarks}
      />
    </Card>
  );
}
