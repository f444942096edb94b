import {
  canEditCharges,
  CHARGES_CLOSED_REASON,
  differencesOf,
  mergeFork,
  sideTaken,
  type MergeChoices,
} from '@waybills/domain';
import { useState, type ReactElement } from 'react';

import { conflictIds } from '@/constants/test-ids/editor';
import { Button } from '@/src/components/button';
import { Footer, FormScroll } from '@/src/components/form-scroll';
import { Notice } from '@/src/components/notice';
import { fill, Row } from '@/src/components/row';
import { Sheet } from '@/src/components/sheet';
import { useSlot } from '@/src/components/slot';

import type { Actions } from '../editing/actions';
import { useEditing } from '../editing/editing';
import type { OpenConflict } from '../editing/saver';
import { useEditor } from '../form/editor-context';
import { DifferenceChoice } from './difference-choice';

export function ConflictSheet({ actions }: { actions: Actions }): ReactElement | null {
  const { saver } = useEditing();
  const conflict = useSlot(saver.conflict);
  return conflict && <Comparison conflict={conflict} actions={actions} onClose={() => saver.conflict.set(null)} />;
}

type Props = { conflict: OpenConflict; actions: Actions; onClose(): void };

/** The server's copy beside the user's, part by part. Nothing is saved until they confirm. */
function Comparison({ conflict, actions, onClose }: Props): ReactElement {
  const { role } = useEditor();
  const [chosen, setChosen] = useState<MergeChoices>({});
  const { start, theirs } = conflict;
  const chargesClosed = !role || !canEditCharges(role, theirs.status);
  const choices: MergeChoices = chargesClosed ? { ...chosen, charges: 'theirs' } : chosen;

  const differences = differencesOf(conflict);
  const clashes = differences.filter(({ changedBy }) => changedBy === 'both');
  const nowSubmitted = theirs.status === 'submitted' && start?.status !== 'submitted';
  const advice =
    clashes.length > 0
      ? 'You both changed the same thing. Choose what to keep, then save.'
      : 'Your changes do not overlap, so both are kept when you save.';

  return (
    <Sheet title="Compare changes" subtitle={theirs.number ?? undefined} onClose={onClose} testID={conflictIds.sheet}>
      <FormScroll>
        <Notice
          tone="amber"
          icon="git-compare-outline"
          title={`Someone else ${nowSubmitted ? 'submitted' : 'changed'} this waybill`}
          message={advice}
        />
        {[...clashes, ...differences.filter((difference) => !clashes.includes(difference))].map((difference) => (
          <DifferenceChoice
            key={difference.part}
            fork={conflict}
            difference={difference}
            taken={sideTaken(difference, choices)}
            closedBecause={difference.part === 'charges' && chargesClosed ? CHARGES_CLOSED_REASON : null}
            onChoose={(side) => setChosen({ ...chosen, [difference.part]: side })}
          />
        ))}
      </FormScroll>
      <Footer>
        <Row>
          <Button
            kind="outlined"
            label="Discard mine"
            onPress={actions.discardChanges}
            testID={conflictIds.takeTheirs}
            style={fill}
          />
          <Button
            label="Save as chosen"
            onPress={() => actions.saveMerged(conflict, mergeFork(conflict, choices))}
            testID={conflictIds.confirm}
            style={fill}
          />
        </Row>
      </Footer>
    </Sheet>
  );
}
