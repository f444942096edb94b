import { fireEvent, screen } from '@testing-library/react-native';

import { advance, newPhone, renderApp } from '@/testing/render-app';

let mockFault = null;

jest.mock('@/src/waybills/list-age', () => ({
  ListAge() {
    if (mockFault) throw mockFault;
    return null;
  },
}));

test('a screen that throws says why, and trying again brings back the stored list', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const standIn = await newPhone();
  standIn.addWaybill({ branchId: 'branch-sh', number: 'STILL-HERE' });
  mockFault = new Error('The list tripped');
  await renderApp({ user: 'clerk' });
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByText('The list tripped')).toBeOnTheScreen();

  mockFault = null;
  standIn.switches.failure = 'unreachable';
  fireEvent.press(screen.getByText('Try again'));
  await advance();
  expect(await screen.findByTestId('waybill-row-STILL-HERE')).toBeOnTheScreen();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
