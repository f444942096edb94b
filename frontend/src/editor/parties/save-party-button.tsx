import { partyContentSchema, type PartyType } from '@waybills/domain';
import type { ReactElement } from 'react';

import { editorIds } from '@/constants/test-ids/editor';
import { Button } from '@/src/components/button';
import { useWorkspace } from '@/src/hooks/workspace';
import { newId } from '@/src/platform/new-id';

import { useEditing } from '../editing/editing';
import { useEditor } from '../form/editor-context';
import { checkField } from '../form/problems';
import { useWaybillForm } from '../form/use-field';

/** Lets a supervisor put a party that was typed on the waybill into the address book. */
export function SavePartyButton({ type }: { type: PartyType }): ReactElement {
  const { parties } = useWorkspace();
  const { branch } = useEditor();
  const { saver } = useEditing();
  const form = useWaybillForm();

  async function save(): Promise<void> {
    const paths = [`${type}Name`, `${type}Phone`, `${type}Address`] as const;
    const [name, phone, address] = form.getValues(paths);
    const cityId = form.getValues(type === 'consignee' ? 'destCityId' : 'originCityId') || null;
    const content = partyContentSchema.safeParse({ type, name, phone, address, cityId }).data;
    if (!content) return paths.forEach((path) => checkField(form, path));

    // Linked at once, so that a waybill saved before the server answers names the party too.
    const id = newId();
    form.setValue(`${type}Id`, id);
    const outcome = await parties.save({ id, orgId: branch.orgId, base: null, content });
    const taken = outcome.kind === 'saved' || outcome.kind === 'queued';
    if (!taken && form.getValues(`${type}Id`) === id) form.setValue(`${type}Id`, '');
    saver.failure.set('refusal' in outcome ? outcome.refusal.message : 'message' in outcome ? outcome.message : null);
  }

  return (
    <Button
      kind="washed"
      icon="person-add-outline"
      label="Save"
      aria-label={`Save this ${type} to the address book`}
      onPress={save}
      testID={editorIds.party(type, 'save')}
    />
  );
}
