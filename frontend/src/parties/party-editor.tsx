import { zodResolver } from '@hookform/resolvers/zod';
import { partyContentSchema } from '@waybills/domain';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { partyIds } from '@/constants/test-ids/parties';
import { Button } from '@/src/components/button';
import { confirm } from '@/src/components/confirm';
import { Footer, FormScroll } from '@/src/components/form-scroll';
import { Notice } from '@/src/components/notice';
import { fill, Row } from '@/src/components/row';
import { confirmDiscard, useLeaveQuestion } from '@/src/hooks/use-leave-question';
import type { PartyView } from '@/src/store/party-view';

import { PartyConflictView } from './party-conflict';
import { formOfParty, PartyFields } from './party-fields';
import { usePartyEdits } from './use-party-edits';

type Props = { id: string; orgId: string; view: PartyView | null; readOnly: boolean; onDone(): void };

export function PartyEditor({ id, orgId, view, readOnly, onDone }: Props): ReactElement {
  const { base, conflict, problem, busy, finished, save, discard } = usePartyEdits(id, orgId, view);
  const form = useForm({ resolver: zodResolver(partyContentSchema), defaultValues: formOfParty(base) });
  const { isDirty } = useFormState({ control: form.control });
  const guarded = isDirty && !finished;
  const unsaved = useMemo(() => ({ isDirty: () => guarded, discard: () => form.reset() }), [guarded, form]);
  useLeaveQuestion(guarded, unsaved);
  useEffect(() => void (finished && onDone()), [finished, onDone]);

  const failure = problem && <Notice tone="red" title="Not saved" message={problem} testID={partyIds.problem} />;

  async function askToDiscard(): Promise<void> {
    if (await confirmDiscard()) discard();
  }

  async function askToDelete(): Promise<void> {
    const question = { title: 'Delete this party?', message: 'Waybills that name it keep their text.' };
    if (base && (await confirm({ ...question, confirmLabel: 'Delete', danger: true })))
      save({ ...base, deleted: true });
  }

  if (conflict) {
    return (
      <PartyConflictView
        key={conflict.theirs.updatedAt}
        conflict={conflict}
        busy={busy}
        onSave={save}
        onDiscard={askToDiscard}
      >
        {failure}
      </PartyConflictView>
    );
  }
  return (
    <>
      <FormScroll>
        {view?.attention && !busy && (
          <Notice tone="red" title="The server refused this change" message={view.attention.refusal.message}>
            <Button kind="washed" tone="red" label="Discard change" onPress={askToDiscard} testID={partyIds.discard} />
          </Notice>
        )}
        {readOnly && (
          <Notice
            icon="lock-closed-outline"
            message="Only a supervisor can add or edit parties."
            testID={partyIds.readOnly}
          />
        )}
        <PartyFields form={form} orgId={orgId} readOnly={readOnly} />
      </FormScroll>
      {!readOnly && (
        <Footer>
          {failure}
          <Row>
            {base && (
              <Button
                kind="danger"
                icon="trash-outline"
                label="Delete"
                disabled={busy}
                onPress={askToDelete}
                testID={partyIds.delete}
              />
            )}
            <Button
              icon="checkmark"
              label="Save party"
              busy={busy}
              onPress={form.handleSubmit((content) => save({ ...content, deleted: false }))}
              testID={partyIds.save}
              style={fill}
            />
          </Row>
        </Footer>
      )}
    </>
  );
}
