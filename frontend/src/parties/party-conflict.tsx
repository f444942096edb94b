import { mergeParty, partyDifferences, type PartyChoices, type PartyState } from '@waybills/domain';
import { useState, type ReactElement, type ReactNode } from 'react';

import { partyIds } from '@/constants/test-ids/parties';
import { Button } from '@/src/components/button';
import { Footer, FormScroll } from '@/src/components/form-scroll';
import { Notice } from '@/src/components/notice';
import { fill, Row } from '@/src/components/row';
import { Section } from '@/src/components/section';
import { SideChoice } from '@/src/components/side-choice';
import { useAppSelector } from '@/src/hooks/workspace';
import { selectCitiesById } from '@/src/store/select-directory';

import { describePartyField, PARTY_FIELD_NAMES } from './party-words';
import type { PartyConflict } from './use-party-edits';

type Props = {
  conflict: PartyConflict;
  busy: boolean;
  onSave(merged: PartyState): void;
  onDiscard(): void;
  /** Shown above the buttons. */
  children: ReactNode;
};

/** The server's copy beside the user's edits, field by field. Nothing is overwritten until the user confirms. */
export function PartyConflictView({ conflict, busy, onSave, onDiscard, children }: Props): ReactElement {
  const cities = useAppSelector(selectCitiesById);
  const [choices, setChoices] = useState<PartyChoices>({});

  return (
    <>
      <FormScroll testID={partyIds.conflict}>
        <Notice
          tone="amber"
          icon="git-compare-outline"
          title={`Someone else ${conflict.theirs.deleted ? 'deleted' : 'changed'} ${conflict.theirs.name}`}
          message="Choose what to keep where the two copies differ, then save."
        />
        {partyDifferences(conflict, choices).map(({ field, side: taken }) => (
          <Section bare key={field} title={PARTY_FIELD_NAMES[field]}>
            <SideChoice
              label={PARTY_FIELD_NAMES[field]}
              wordsFor={(side) => describePartyField(field, conflict[side], cities)}
              taken={taken}
              onChoose={(side) => setChoices({ ...choices, [field]: side })}
              testID={(side) => partyIds.choice(field, side)}
            />
          </Section>
        ))}
      </FormScroll>
      <Footer>
        {children}
        <Row>
          <Button
            kind="outlined"
            label="Discard mine"
            disabled={busy}
            onPress={onDiscard}
            testID={partyIds.discard}
            style={fill}
          />
          <Button
            label="Save choices"
            busy={busy}
            onPress={() => onSave(mergeParty(conflict, choices))}
            testID={partyIds.merge}
            style={fill}
          />
        </Row>
      </Footer>
    </>
  );
}
