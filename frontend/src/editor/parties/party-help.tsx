import { canEditParties, dotted, METHOD_WORDS, phoneDigits, type PartyType, type WaybillForm } from '@waybills/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { editorIds } from '@/constants/test-ids/editor';
import { fill, Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { useLastShipment } from '@/src/hooks/use-last-shipment';
import { useAppSelector } from '@/src/hooks/workspace';
import { selectCitiesById } from '@/src/store/select-directory';

import { useEditor } from '../form/editor-context';
import type { Suggestion, SuggestionKeys } from '../form/suggestion-keys';
import { SuggestionStrip } from '../form/suggestion-strip';
import { describeParty, findParties, selectIsInBook, selectKnownParties } from './known-parties';
import type { PartyFiller } from './party-filler';
import { SavePartyButton } from './save-party-button';

const SUGGESTED = 3;

type Props = { type: PartyType; filler: PartyFiller; keys: SuggestionKeys };

/**
 * The line under a party's name. It offers recent customers, narrows them as a name or phone is typed, and then offers
 * the consignor's last shipment. It is always there, so that nothing below it moves.
 */
export function PartyHelp({ type, filler, keys }: Props): ReactElement {
  const [id, name, phone] = useWatch<WaybillForm, [`${PartyType}Id`, `${PartyType}Name`, `${PartyType}Phone`]>({
    name: [`${type}Id`, `${type}Name`, `${type}Phone`],
  });
  const { branch, role, waybillId } = useEditor();
  const cities = useAppSelector(selectCitiesById);
  const known = useAppSelector((state) => selectKnownParties(state, branch, type));
  const hasConsignee = useWatch({
    name: ['consigneeName', 'consigneePhone'],
    compute: (texts: string[]) => type === 'consignee' || texts.some(Boolean),
  });
  const inBook = useAppSelector(
    (state) =>
      name !== '' &&
      selectIsInBook(state, branch, type, { id: id || null, name: name.trim(), phone: phone.trim() || null }),
  );

  const searchedBy = name.trim() ? 'Name' : 'Phone';
  const matches = id ? [] : findParties(known, name.trim() || phone, SUGGESTED);
  const isSettled =
    id !== '' || matches.some((party) => party.name === name && phoneDigits(party.phone ?? '') === phoneDigits(phone));
  const last = useLastShipment(
    isSettled && !hasConsignee ? { branchId: branch.id, consignorName: name } : null,
    waybillId,
  );

  const suggestions: Suggestion[] = isSettled
    ? []
    : matches.map((party) => ({
        label: party.name,
        detail: describeParty(party, cities),
        pick: () => filler.takeParty(type, party, searchedBy),
      }));
  const shipment = last && {
    label: `Same as last time: to ${last.consigneeName}`,
    detail: dotted(
      cities.get(last.destCityId ?? '')?.name,
      last.cargoLines[0]?.name,
      METHOD_WORDS[last.settlementMethod].name,
    ),
    testID: editorIds.lastShipment,
    pick: () => filler.takeShipment(last),
  };
  const offers = shipment ? [shipment] : suggestions;

  return (
    <Row style={styles.line}>
      {offers.length > 0 ? (
        <SuggestionStrip suggestions={offers} keys={keys} testID={editorIds.party(type, 'name')} style={fill} />
      ) : (
        <Text variant="caption" color="faint" style={fill}>
          {!name.trim()
            ? 'Known customers are suggested here.'
            : inBook
              ? 'From the address book. Edits here change only this waybill.'
              : 'Not in the address book; kept on this waybill.'}
        </Text>
      )}
      {name.trim() !== '' && !id && !inBook && role && canEditParties(role) && <SavePartyButton type={type} />}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'center' } });
