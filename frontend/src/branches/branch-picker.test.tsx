import { fireEvent, screen } from '@testing-library/react-native';

import { advance, newPhone, renderApp, setOnline } from '@/testing/render-app';

let standIn;

async function press(testID) {
  fireEvent.press(await screen.findByTestId(testID));
  await advance();
}

async function switchTo(code) {
  await press('branch-switch');
  await press(`branch-option-${code}`);
}

beforeEach(async () => {
  standIn = await newPhone();
  standIn.addWaybill({ branchId: 'branch-sh', number: 'IN-SHANGHAI' });
  standIn.addWaybill({ branchId: 'branch-hz', number: 'IN-HANGZHOU' });
});

test('the picker marks the current branch, and two taps show only the other’s waybills', async () => {
  await renderApp({ user: 'clerk' });
  await press('branch-switch');
  expect(screen.getByTestId('branch-option-SH01')).toHaveTextContent(/Shanghai Counter.*SH01 · Shanghai.*Current/);
  expect(screen.queryByTestId('branch-option-NB01')).toBeNull();

  await press('branch-option-HZ01');
  expect(await screen.findByTestId('waybill-row-IN-HANGZHOU')).toBeOnTheScreen();
  expect(screen.queryByTestId('waybill-row-IN-SHANGHAI')).toBeNull();
  expect(screen.queryByTestId('branch-picker')).toBeNull();
});

test('offline, a branch that was never loaded says so, and a loaded one comes back', async () => {
  await renderApp({ user: 'clerk' });
  await screen.findByTestId('waybill-row-IN-SHANGHAI');
  await setOnline(standIn, false);

  await switchTo('HZ01');
  expect(screen.getByText('This branch has not been loaded on this device')).toBeOnTheScreen();
  await switchTo('SH01');
  expect(screen.getByTestId('waybill-row-IN-SHANGHAI')).toBeOnTheScreen();
});
