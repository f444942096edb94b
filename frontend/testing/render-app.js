import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, configure, render } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { join } from 'node:path';

import { SAMPLE_PASSWORD } from '@/src/api/memory/sample-directory';
import { createStandIn } from '@/src/api/memory/stand-in';
import { Overlays } from '@/src/components/overlays';
import { WorkspaceProvider } from '@/src/hooks/workspace';
import { device } from '@/src/platform/device';
import { createSession } from '@/src/sync/session';

configure({ asyncUtilTimeout: 10_000 });

/** The app goes to the server only after its first frame. */
const FRAME_MS = 20;

/** Lets time pass on the fake clock, with all that it sets off. */
export const advance = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Wipes the phone and connects it to a new stand-in server, which it returns. */
export async function newPhone() {
  jest.useFakeTimers();
  jest.clearAllTimers();
  NetInfo.addEventListener.mockClear();
  await AsyncStorage.clear();
  const standIn = createStandIn();
  Object.assign(device, { connect: standIn.connect, defaultServerUrl: 'https://waybills.test' });
  return standIn;
}

/** Cuts or restores the phone's link. */
export async function setOnline(standIn, isConnected) {
  standIn.switches.failure = isConnected ? null : 'unreachable';
  await act(async () => NetInfo.addEventListener.mock.calls.at(-1)[0]({ isConnected }));
  await advance();
}

async function signIn(user, branchCode) {
  const session = createSession(device);
  await session.signIn(device.defaultServerUrl, { email: `${user}@demo.test`, password: SAMPLE_PASSWORD });
  const { workspace } = session.state();
  await workspace.branches.refresh();
  void workspace.branches.choose(
    workspace.store.getState().directory.branches.find(({ code }) => code === branchCode).id,
  );
  await jest.advanceTimersByTimeAsync(1_000);
  return session;
}

/** Launches the whole app on the phone as it stands. With `user`, they have signed in and chosen `branch` before. */
export async function renderApp({ user, branch = 'SH01', url = '/' } = {}) {
  if (user) await (await signIn(user, branch)).stop();
  const app = renderRouter(join(__dirname, '../app'), { initialUrl: url });
  await advance();
  await advance(FRAME_MS);
  return app;
}

/** Draws one part of the app for a signed-in user, and returns their workspace. */
export async function renderSignedIn(element, { user = 'clerk', branch = 'SH01' } = {}) {
  const { workspace } = (await signIn(user, branch)).state();
  render(
    <WorkspaceProvider workspace={workspace}>
      {element}
      <Overlays />
    </WorkspaceProvider>,
  );
  await advance();
  return workspace;
}
