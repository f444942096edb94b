import { zodResolver } from '@hookform/resolvers/zod';
import { voidInputSchema, type Waybill } from '@waybills/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { voidIds } from '@/constants/test-ids/editor';
import { Button } from '@/src/components/button';
import { Dialog } from '@/src/components/dialog';
import { fill, Row } from '@/src/components/row';
import { useSlot } from '@/src/components/slot';
import { TextField } from '@/src/components/text-field';
import { useWorkspace } from '@/src/hooks/workspace';
import { useFocusReturn } from '@/src/platform/use-focus-return';

import { useEditing } from './editing/editing';

export function VoidDialog({ waybill, onClose }: { waybill: Waybill; onClose(): void }): ReactElement {
  const { waybills } = useWorkspace();
  const { keeper, busy, run } = useEditing();
  useFocusReturn();
  const dirty = useSlot(keeper.dirty);
  const voiding = useSlot(busy) === 'void';
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(voidInputSchema),
    defaultValues: { reason: '' },
  });
  const { field, fieldState } = useController({ control, name: 'reason' });
  const { ref, value, onChange } = field;

  const voidIt = handleSubmit(async ({ reason }) => {
    const outcome = await waybills.void(waybill, reason);
    if ('message' in outcome) return setError('reason', { message: outcome.message });
    // A void that the server refuses is explained on the waybill.
    if (outcome.kind === 'saved' || outcome.kind === 'queued') await keeper.discard();
    onClose();
  });

  return (
    <Dialog
      title={`Void ${waybill.number ?? 'this draft'}?`}
      message={`It stays on record, read-only. This cannot be undone.${dirty ? ' Your unsaved edits will be dropped.' : ''}`}
      onClose={onClose}
    >
      <TextField
        ref={ref}
        autoFocus
        multiline
        label="Reason"
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
        testID={voidIds.reason}
      />
      <Row>
        <Button kind="outlined" label="Cancel" onPress={onClose} testID={voidIds.cancel} style={fill} />
        <Button
          kind="danger"
          label="Void"
          busy={voiding}
          onPress={() => run('void', voidIt)}
          testID={voidIds.confirm}
          style={fill}
        />
      </Row>
    </Dialog>
  );
}
