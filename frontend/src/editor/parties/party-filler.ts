import {
  blankCargoLine,
  foldText,
  PARTY_TYPES,
  type PartyType,
  type Waybill,
  type WaybillForm,
} from '@waybills/domain';

import { newId } from '@/src/platform/new-id';

import type { FieldMap } from '../form/field-map';
import type { TextPath } from '../form/field-order';
import type { Form } from '../form/use-field';
import { partyOn, type KnownParty } from './known-parties';

/** Fills the form from what is known, and never overwrites what the clerk typed. */
export type PartyFiller = {
  /** `searchedBy` is the field whose text found the party, which the party's own therefore replaces. */
  takeParty(type: PartyType, party: KnownParty, searchedBy: 'Name' | 'Phone'): void;
  /** Starts a party that nobody knows yet from one of its fields, in place of one that was picked before. */
  takeNew(type: PartyType, field: 'Name' | 'Phone', text: string): void;
  takeShipment(last: Waybill): void;
};

/** What the form came with may be replaced along with the party that it belongs to. */
function givenAtStart(start: WaybillForm, isNew: boolean): TextPath[] {
  const ofParty = (type: PartyType): TextPath[] => [`${type}Name`, `${type}Phone`, `${type}Address`];
  return [
    ...PARTY_TYPES.filter((type) => start[`${type}Name`]).flatMap(ofParty),
    ...(start.consigneeName ? (['destCityId'] as const) : []),
    ...(isNew ? (['originCityId', 'settlementMethod'] as const) : []),
  ];
}

export function createPartyFiller(form: Form, fields: FieldMap, start: WaybillForm, isNew: boolean): PartyFiller {
  const filled = new Map(givenAtStart(start, isNew).map((path) => [path, start[path as 'number']]));
  const isFree = (path: TextPath): boolean => ['', filled.get(path)].includes(form.getValues(path));

  function fill(path: TextPath, value: string | null, always = false): void {
    if (!always && !isFree(path)) return;
    filled.set(path, value ?? '');
    form.setValue(path, value ?? '');
  }

  function fillParty(type: PartyType, party: KnownParty, searchedBy?: 'Name' | 'Phone'): void {
    fill(`${type}Name`, party.name, searchedBy === 'Name');
    fill(`${type}Phone`, party.phone, searchedBy === 'Phone');
    fill(`${type}Address`, party.address);
    const isThem = foldText(form.getValues(`${type}Name`)) === foldText(party.name);
    form.setValue(`${type}Id`, (isThem && party.id) || '');
    if (type === 'consignee') fill('destCityId', party.cityId);
  }

  /** The goods come back by name. How much of them there is changes with every shipment. */
  function fillGoods({ cargoLines }: Waybill): void {
    const [only, ...others] = form.getValues('cargoLines');
    const [first, ...more] = cargoLines.flatMap(({ name }) => name ?? []);
    if (!only || only.name || others.length > 0 || !first) return;
    form.setValue('cargoLines', [
      { ...only, name: first },
      ...more.map((name) => ({ ...blankCargoLine(newId()), name })),
    ]);
  }

  /** The first field that the waybill still needs. */
  function moveOn(): void {
    const needed = ['consigneeName', 'consigneePhone', 'cargoLines.0.name', 'cargoLines.0.packages'] as const;
    const next = needed.find((path) => form.getValues(path) === '');
    if (next) fields.focus(next);
  }

  return {
    takeParty(type, party, searchedBy) {
      fillParty(type, party, searchedBy);
      // After a consignor the focus stays, since their last shipment is about to be offered there.
      if (type === 'consignee') moveOn();
    },
    takeNew(type, field, text) {
      for (const other of ['Name', 'Phone', 'Address'] as const) fill(`${type}${other}`, null);
      form.setValue(`${type}Id`, '');
      form.setValue(`${type}${field}`, text);
    },
    takeShipment(last) {
      fillParty('consignee', partyOn(last, 'consignee'));
      fill('originCityId', last.originCityId);
      fill('settlementMethod', last.settlementMethod);
      fillGoods(last);
      moveOn();
    },
  };
}
