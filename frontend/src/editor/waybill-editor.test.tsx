import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform, TextInput } from 'react-native';

import { SAMPLE_PASSWORD } from '@/src/api/memory/sample-directory';
import { advance, newPhone, renderApp } from '@/testing/render-app';

let server;
beforeEach(async () => void (server = await newPhone()));

const stored = () => [...server.records.waybills.values()];

async function tap(id) {
  fireEvent.press(await screen.findByTestId(id));
  await advance(100);
}

async function type(texts) {
  for (const [id, text] of Object.entries(texts)) fireEvent.changeText(await screen.findByTestId(id), text);
  await advance(100);
}

async function fillWaybill(changes = {}) {
  await tap('editor-dest-city');
  await type({ 'picker-search': 'hang' });
  await tap('picker-option-0');
  await type({
    'editor-number': 'PHONE-0001',
    'editor-consignor-name': 'Made-up Looms',
    'editor-consignee-name': '李伟',
    'editor-consignee-phone': '021 5555 0100',
    'cargo-packages-0': '3',
    'charges-freight': '100,50',
    ...changes,
  });
}

const openBlank = () => renderApp({ user: 'clerk', url: '/waybill/new' });
const lastFocused = () => TextInput.prototype.focus.mock.contexts.at(-1).props.testID;

test('a clerk signs in, enters a waybill and sees it listed as submitted', async () => {
  await renderApp();
  await type({ 'sign-in-email': 'clerk@demo.test', 'sign-in-password': SAMPLE_PASSWORD });
  await tap('sign-in-submit');
  await tap('branch-option-SH01');
  await tap('waybill-add');
  await fillWaybill();
  await tap('editor-submit');

  expect(await screen.findByTestId('waybill-row-PHONE-0001')).toHaveTextContent(/submitted/i);
  expect(screen.queryByTestId('editor')).toBeNull();
  expect(stored()).toMatchObject([{ branchId: 'branch-sh', destCityId: 'city-hz', totalCents: 10_050 }]);
});

test('each field raises its own keypad, and Next moves on with the keyboard still up', async () => {
  await openBlank();
  const route = [
    ['editor-consignee-name', undefined],
    ['editor-consignee-phone', 'tel'],
    ['editor-consignee-address', undefined],
    ['cargo-name-0', undefined],
    ['cargo-packages-0', 'numeric'],
    ['cargo-weight-0', 'decimal'],
    ['cargo-volume-0', 'decimal'],
    ['charges-freight', 'decimal'],
  ];
  let from = 'editor-consignor-address';
  for (const [id, inputMode] of route) {
    fireEvent(await screen.findByTestId(from), 'submitEditing');
    expect(lastFocused()).toBe(id);
    expect(screen.getByTestId(id).props).toMatchObject({ enterKeyHint: 'next', submitBehavior: 'submit' });
    expect(screen.getByTestId(id).props.inputMode).toBe(inputMode);
    from = id;
  }
});

test('a keystroke redraws no other field', async () => {
  await openBlank();
  await fillWaybill();
  const propsOf = () => new Map(screen.UNSAFE_getAllByType(TextInput).map(({ props }) => [props.testID, props]));
  for (const id of ['editor-number', 'editor-consignor-name', 'cargo-weight-0', 'charges-freight']) {
    const before = propsOf();
    await type({ [id]: '1234567' });
    expect([...propsOf()].filter(([other, props]) => before.get(other) !== props).map(([other]) => other)).toEqual([
      id,
    ]);
  }
});

test('the system’s picker sets the date', async () => {
  await openBlank();
  await tap('editor-date');
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.calls.at(-1)[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => picker.onValueChange({}, new Date(2025, 2, 14, 23, 30)));
  await tap('editor-save-draft');
  expect(stored()).toMatchObject([{ date: '2025-03-14', status: 'draft' }]);
});

test('a double tap on a slow line makes one waybill with one number', async () => {
  await openBlank();
  await tap('editor-number-on-submit');
  await fillWaybill({ 'editor-number': '' });
  server.switches.delayMs = 400;
  const submit = screen.getByTestId('editor-submit');
  await act(async () => [1, 2].forEach(() => fireEvent.press(submit)));
  await advance(2_000);
  expect(stored()).toMatchObject([{ number: expect.stringMatching(/^SH01\d{6}-0001$/), version: 1 }]);
});

test('a number typed while Auto waits for the server stands', async () => {
  await openBlank();
  server.switches.delayMs = 1_000;
  await tap('editor-number-auto');
  await type({ 'editor-number': 'BY-HAND-1' });
  await advance(2_000);
  expect(screen.getByTestId('editor-number')).toHaveDisplayValue('BY-HAND-1');
});

test('with no server and no leased block, Submit asks for a typed number', async () => {
  server.switches.before = (call) => {
    if (call === 'leaseBlock' || call === 'nextNumber') throw new Error('No answer');
  };
  await openBlank();
  await tap('editor-number-on-submit');
  await fillWaybill({ 'editor-number': '' });
  await tap('editor-submit');
  expect(screen.getByTestId('editor-number-error')).toHaveTextContent(/Type or scan one/);
  expect(stored()).toEqual([]);
});

test('what is typed while a save waits stays in the form, unsaved', async () => {
  await openBlank();
  await fillWaybill();
  server.switches.delayMs = 1_000;
  await tap('editor-submit');
  await type({ 'editor-remarks': 'Typed late' });
  await advance(3_000);
  expect(screen.getByTestId('editor-remarks')).toHaveDisplayValue('Typed late');

  await tap('editor-submit');
  await advance(3_000);
  expect(stored()).toMatchObject([{ remarks: 'Typed late', version: 2 }]);
});

test('a save that the phone cannot store says so and leaves the form open', async () => {
  await openBlank();
  await fillWaybill();
  await AsyncStorage.multiSet.withImplementation(
    () => Promise.reject(new Error('Disk full')),
    () => tap('editor-submit'),
  );
  expect(screen.getByTestId('editor-failure')).toBeOnTheScreen();
  expect(screen.getByTestId('editor-consignee-name')).toHaveDisplayValue('李伟');
  expect(stored()).toEqual([]);
});

test('the system’s back asks before unsaved edits are left', async () => {
  await renderApp({ user: 'clerk' });
  await tap('waybill-add');
  await type({ 'editor-consignee-name': 'Li Wei' });
  act(() => router.back());
  await tap('confirm-no');
  expect(screen.getByTestId('editor-consignee-name')).toHaveDisplayValue('Li Wei');

  act(() => router.back());
  await tap('confirm-yes');
  expect(screen.queryByTestId('editor')).toBeNull();
  expect(screen.queryByTestId('waybill-unsaved')).toBeNull();
});

test('text still in its field is offered again after the app is killed', async () => {
  const app = await openBlank();
  await type({ 'editor-consignee-name': 'Li Wei' });
  await advance(200);
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  app.unmount();
  await advance(1_000);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(disk);

  await renderApp();
  await tap('waybill-unsaved-resume');
  expect(await screen.findByTestId('editor-consignee-name')).toHaveDisplayValue('Li Wei');
});

test('a clerk’s new price gives way when a colleague submitted the draft first', async () => {
  const { id } = server.addWaybill({ status: 'draft' });
  await renderApp({ user: 'clerk', url: `/waybill/${id}` });
  await type({ 'charges-freight': '1', 'editor-remarks': 'Fragile' });
  server.editWaybill(id, { status: 'submitted' });
  await tap('editor-save-draft');

  expect(await screen.findByTestId('conflict-charges-mine')).toBeDisabled();
  await tap('conflict-confirm');
  expect(stored()).toMatchObject([{ status: 'submitted', freightCents: 20_000, remarks: 'Fragile' }]);
});

test('a second change during the comparison is shown too, and not overwritten', async () => {
  const { id } = server.addWaybill();
  await renderApp({ user: 'clerk', url: `/waybill/${id}` });
  await type({ 'editor-remarks': 'Fragile' });
  server.editWaybill(id, { customerRef: 'PO-1' });
  await tap('editor-submit');
  server.editWaybill(id, { consigneeAddress: 'Back gate' });
  await tap('conflict-confirm');

  expect(await screen.findByTestId('conflict-consigneeAddress-theirs')).toBeChecked();
  await tap('conflict-confirm');
  expect(stored()).toMatchObject([{ remarks: 'Fragile', customerRef: 'PO-1', consigneeAddress: 'Back gate' }]);
});

test('an opened waybill takes in the server’s newer copy, and turns read-only when that is locked', async () => {
  const { id, number } = server.addWaybill();
  await renderApp({ user: 'supervisor' });
  server.editWaybill(id, {
    cargoLines: [{ id: 'other', waybillId: id, name: 'Kites', packages: 9, weightKg: null, volumeM3: null }],
  });
  server.lock(id);
  await tap(`waybill-row-${number}`);

  expect(await screen.findByTestId('editor-read-only')).toHaveTextContent(/locked/);
  expect(screen.getByTestId('cargo-name-0')).toHaveDisplayValue('Kites');
  expect(
    screen.UNSAFE_getAllByType(TextInput).filter(({ props }) => !props.readOnly && props.testID !== 'waybill-search'),
  ).toEqual([]);
});

test('a party from the address book is linked until its name is changed', async () => {
  const party = server.putParty({ name: 'Zephyr Tailors', phone: '021 5555 0188', cityId: 'city-bj' });
  await openBlank();
  await tap('editor-consignee-pick');
  await tap('picker-option-0');
  await type({ 'editor-consignee-phone': '021 5555 0199' });
  await tap('editor-save-draft');
  expect(stored()).toMatchObject([{ consigneeId: party.id, consigneePhone: '021 5555 0199', destCityId: 'city-bj' }]);
  expect(server.records.parties.get(party.id).phone).toBe('021 5555 0188');

  await tap(`waybill-row-${stored()[0].id}`);
  await type({ 'editor-consignee-name': 'Someone Else' });
  await tap('editor-save-draft');
  expect(stored()).toMatchObject([{ consigneeId: null }]);
});
