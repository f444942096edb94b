import { fireEvent, screen } from '@testing-library/react-native';

import { advance, newPhone, renderApp, setOnline } from '@/testing/render-app';

let standIn;
let party;

const stored = () => standIn.records.parties.get(party.id);

async function press(testID) {
  fireEvent.press(await screen.findByTestId(testID));
  await advance();
}

async function editContact({ online }) {
  await renderApp({ user: 'supervisor', url: '/parties' });
  await press('party-row-Made-up Looms');
  await setOnline(standIn, online);
  fireEvent.changeText(screen.getByTestId('party-contact'), 'Li Wei');
}

beforeEach(async () => {
  standIn = await newPhone();
  party = standIn.putParty({ name: 'Made-up Looms', contact: null });
});

test('a double tap on Save creates one party', async () => {
  await renderApp({ user: 'supervisor', url: '/parties' });
  await press('party-add');
  fireEvent.changeText(screen.getByTestId('party-name'), ' 示例五金店 ');
  fireEvent.press(screen.getByTestId('party-save'));
  await press('party-save');
  expect(await screen.findByTestId('party-row-示例五金店')).toBeOnTheScreen();
  expect([...standIn.records.parties.values()].map(({ version }) => version)).toEqual([1, 1]);
});

test('an offline edit that meets another’s change waits for a choice, then keeps both', async () => {
  await editContact({ online: false });
  await press('party-save');
  standIn.putParty({ id: party.id, address: 'Their road' });
  await setOnline(standIn, true);
  expect(await screen.findByText('Needs attention')).toBeOnTheScreen();
  expect(stored().contact).toBeNull();

  await press('party-row-Made-up Looms');
  await press('party-conflict-save');
  expect(stored()).toMatchObject({ contact: 'Li Wei', address: 'Their road' });
  expect(screen.queryByText('Needs attention')).toBeNull();
});

test('an edit of a party that was deleted meanwhile can bring it back', async () => {
  await editContact({ online: true });
  standIn.putParty({ id: party.id, deleted: true });
  await press('party-save');
  expect(screen.getByText('Someone else deleted Made-up Looms')).toBeOnTheScreen();
  await press('party-conflict-deleted-mine');
  await press('party-conflict-save');
  expect(stored()).toMatchObject({ contact: 'Li Wei', deleted: false });
});

test('a change that the server refuses stays readable until it is discarded', async () => {
  await editContact({ online: false });
  await press('party-save');
  standIn.setMembership('user-supervisor', { role: 'clerk', branchIds: ['branch-sh'] });
  await setOnline(standIn, true);

  await press('party-row-Made-up Looms');
  expect(screen.getByText('Only a supervisor can change the address book.')).toBeOnTheScreen();
  expect(screen.getByTestId('party-contact')).toHaveDisplayValue('Li Wei');
  await press('party-discard');
  await press('confirm-yes');
  expect(screen.getByTestId('party-row-Made-up Looms')).not.toHaveTextContent(/Li Wei|Needs attention/);
  expect(stored().version).toBe(1);
});

test('a link to an unknown party says so', async () => {
  await renderApp({ user: 'supervisor', url: '/party/unknown' });
  expect(await screen.findByTestId('party-missing')).toBeOnTheScreen();
});
