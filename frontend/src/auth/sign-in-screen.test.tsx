import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_PASSWORD } from '@/src/api/memory/sample-directory';
import { device } from '@/src/platform/device';
import { advance, newPhone, renderApp } from '@/testing/render-app';

let standIn;

async function signIn({ server, password = SAMPLE_PASSWORD }) {
  fireEvent.changeText(await screen.findByTestId('sign-in-email'), 'clerk@demo.test');
  fireEvent.changeText(screen.getByTestId('sign-in-password'), password);
  if (server) fireEvent.changeText(screen.getByTestId('sign-in-server'), server);
  fireEvent.press(screen.getByTestId('sign-in-submit'));
  await advance();
}

beforeEach(async () => {
  standIn = await newPhone();
  // As in a release build.
  Object.assign(device, { allowsPlainHttp: false, connect: jest.fn(standIn.connect) });
  await renderApp();
});

test('a changed server address is used, and offered again after signing out', async () => {
  expect(await screen.findByTestId('sign-in-server')).toHaveDisplayValue('https://waybills.test');
  await signIn({ server: ' Freight.test:8443 ' });
  fireEvent.press(await screen.findByTestId('sign-out'));

  expect(await screen.findByTestId('sign-in-server')).toHaveDisplayValue('https://freight.test:8443');
  expect(new Set(device.connect.mock.calls.map(([url]) => url))).toEqual(new Set(['https://freight.test:8443']));
});

test('a release build sends no password over plain HTTP', async () => {
  await signIn({ server: 'http://freight.test' });
  expect(screen.getByTestId('sign-in-server-error')).toHaveTextContent(/Use an https:\/\/ address/);
  expect(device.connect).not.toHaveBeenCalled();
});

test('a wrong password is told apart from an unreachable server', async () => {
  await signIn({ password: 'not-the-password' });
  expect(await screen.findByTestId('sign-in-error')).toHaveTextContent(/Wrong e-mail or password/);

  standIn.switches.failure = 'unreachable';
  await signIn({});
  expect(await screen.findByTestId('sign-in-error')).toHaveTextContent(/could not be reached/);
});
