import { differencesOf, isReadOnly, type City } from '@waybills/domain';
import type { ReactElement } from 'react';

import { editorIds } from '@/constants/test-ids/editor';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';
import { useAppSelector, useWorkspace } from '@/src/hooks/workspace';
import { selectCitiesById } from '@/src/store/select-directory';
import type { Attention } from '@/src/store/waybill-view';

import { describePart, FIELD_NAMES } from '../changes/wording';
import type { Actions } from '../editing/actions';
import { useEditing } from '../editing/editing';
import { useEditor } from '../form/editor-context';
import { DiscardButton } from './discard-button';

function explain(attention: Attention, cities: ReadonlyMap<string, City>): { title: string; message: string } {
  const { refusal, op, mine, start, server, paperMustBeReplaced } = attention;
  if (op === 'print') return { title: 'A print was not counted', message: refusal.message };
  if (op === 'void') {
    const again = refusal.code === 'version_conflict' ? ' Check it, then void it again.' : '';
    return { title: 'Your void was not applied', message: refusal.message + again };
  }
  // The form shows the server's copy of these, so the refused edits are spelled out here.
  if (server && isReadOnly(server.status)) {
    const edits = differencesOf({ start, mine, theirs: server })
      .filter(({ changedBy }) => changedBy !== 'theirs')
      .map(({ part }) => `${FIELD_NAMES[part]}: ${describePart(part, mine, cities)}`);
    return { title: 'Your changes came too late', message: [`It was ${server.status} first.`, ...edits].join('\n') };
  }
  if (refusal.code === 'number_used') {
    const paper = paperMustBeReplaced ? ' The printed copies show that number, so the paper must be replaced.' : '';
    return {
      title: server?.status === 'submitted' ? `It keeps the number ${server.number}` : 'Kept as a draft',
      message: `Another waybill has ${mine.number}. Give this one a new number.${paper}`,
    };
  }
  const message = refusal.fields ? Object.values(refusal.fields).join('\n') : refusal.message;
  return { title: 'Your changes are not on the server', message };
}

type Props = { attention: Attention; deletable: boolean; actions: Actions };

/** A change that the server refused, and the way out. */
export function RefusalNotice({ attention, deletable, actions }: Props): ReactElement {
  const { queue } = useWorkspace();
  const { readOnly } = useEditor();
  const { saver } = useEditing();
  const cities = useAppSelector(selectCitiesById);
  const { refusal, op, mine, start, server } = attention;
  const status = mine.status === 'draft' ? 'draft' : 'submitted';
  const comparable = !readOnly && op === 'upsert' && refusal.code === 'version_conflict' && server;
  const retryable = !readOnly && (refusal.code === 'forbidden' || refusal.code === 'not_found');

  return (
    <Notice tone="red" {...explain(attention, cities)} testID={editorIds.attention}>
      {comparable && (
        <Button
          kind="washed"
          icon="git-compare-outline"
          label="Compare"
          onPress={() => saver.review({ kind: 'conflict', start, current: server }, status)}
          testID={editorIds.review}
        />
      )}
      {retryable && <Button kind="washed" icon="refresh" label="Try again" onPress={() => queue.retry(mine.id)} />}
      {(!deletable || readOnly) && <DiscardButton onPress={actions.discardChanges} />}
    </Notice>
  );
}
