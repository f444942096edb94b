import { looksLikePhone, type PartyType } from '@waybills/domain';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { editorIds } from '@/constants/test-ids/editor';
import { Card } from '@/src/components/card';
import { IconButton } from '@/src/components/icon-button';

import { useEditor } from '../form/editor-context';
import { FormField } from '../form/form-field';
import { useSuggestionKeys } from '../form/suggestion-keys';
import { useWaybillForm } from '../form/use-field';
import { PartyPicker } from '../pickers/party-picker';
import type { PartyFiller } from './party-filler';
import { PartyHelp } from './party-help';

const NAMES = { consignor: 'Consignor', consignee: 'Consignee' };

export function PartyCard({ type, filler }: { type: PartyType; filler: PartyFiller }): ReactElement {
  const { readOnly, fields } = useEditor();
  const form = useWaybillForm();
  const [picking, setPicking] = useState(false);
  const keys = useSuggestionKeys();
  // Suggestions read the whole address book, which the first paint does not wait for.
  const painted = useDeferredValue(true, false);

  /** Under another name it is another party. */
  const unlink = (): unknown => form.getValues(`${type}Id`) && form.setValue(`${type}Id`, '');

  function create(typed: string): void {
    const field = looksLikePhone(typed) ? 'Phone' : 'Name';
    if (typed) filler.takeNew(type, field, typed);
    fields.focus(typed && field === 'Name' ? `${type}Phone` : `${type}Name`);
  }

  return (
    <Card role="group" aria-label={NAMES[type]}>
      <View style={styles.name}>
        <FormField
          path={`${type}Name`}
          label={NAMES[type]}
          placeholder="Name or phone"
          autoCapitalize="words"
          keys={keys}
          onChangeText={unlink}
          testID={editorIds.party(type, 'name')}
          accessory={
            !readOnly && (
              <IconButton
                bare
                tone="green"
                icon="people-outline"
                label={`Choose a ${type} from the list`}
                onPress={() => setPicking(true)}
                testID={editorIds.party(type, 'pick')}
              />
            )
          }
        />
        {!readOnly && (
          <View style={styles.help}>{painted && <PartyHelp type={type} filler={filler} keys={keys} />}</View>
        )}
      </View>
      <FormField
        path={`${type}Phone`}
        label={`${NAMES[type]}’s phone`}
        placeholder={type === 'consignor' ? 'Optional' : undefined}
        inputMode="tel"
        keys={keys}
        testID={editorIds.party(type, 'phone')}
      />
      <FormField
        path={`${type}Address`}
        label={`${NAMES[type]}’s address`}
        placeholder="Optional"
        testID={editorIds.party(type, 'address')}
      />
      {picking && (
        <PartyPicker
          type={type}
          onPick={(party) => filler.takeParty(type, party, 'Name')}
          onCreate={create}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { gap: 6 }, help: { minHeight: 46, justifyContent: 'center' } });
