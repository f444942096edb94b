import type { PartyType } from '@waybills/domain';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { pickerIds } from '@/constants/test-ids/editor';
import { Button } from '@/src/components/button';
import { useAppSelector } from '@/src/hooks/workspace';
import { selectCitiesById } from '@/src/store/select-directory';
import { selectPartyShelf } from '@/src/store/select-parties';

import { useEditor } from '../form/editor-context';
import { describeParty, findParties, selectKnownParties, type KnownParty } from '../parties/known-parties';
import { PickerSheet } from './picker-sheet';

type Props = { type: PartyType; onPick(party: KnownParty): void; onCreate(typed: string): void; onClose(): void };

export function PartyPicker({ type, onPick, onCreate, onClose }: Props): ReactElement {
  const { branch } = useEditor();
  const known = useAppSelector((state) => selectKnownParties(state, branch, type));
  const cities = useAppSelector(selectCitiesById);
  const loadedAt = useAppSelector((state) => selectPartyShelf(state, branch.orgId).loadedAt);

  /** What follows moves the focus, which the sheet holds until it is gone. */
  function closeAnd(then: () => void): void {
    onClose();
    requestAnimationFrame(then);
  }

  return (
    <PickerSheet
      title={`Choose a ${type}`}
      subtitle={
        loadedAt
          ? `Address book as of ${dayjs(loadedAt).format('D MMM, HH:mm')}`
          : 'The address book has not been loaded yet'
      }
      searchLabel="Search by name or phone"
      find={(typed) => findParties(known, typed)}
      describe={(party) => ({ title: party.name, detail: describeParty(party, cities) })}
      emptyHint={`Check the spelling, or create the ${type} with the button above.`}
      creator={(typed) => (
        <Button
          kind="washed"
          icon="add"
          label={typed ? `Create “${typed}”` : `Create a new ${type}`}
          onPress={() => closeAnd(() => onCreate(typed))}
          testID={pickerIds.create}
        />
      )}
      onPick={(party) => closeAnd(() => onPick(party))}
      onClose={onClose}
    />
  );
}
