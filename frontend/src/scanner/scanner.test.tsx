import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import app from '@/app.json';
import { advance } from '@/testing/render-app';

import { ScanButton } from './scan-button';

const mockCamera = { granted: true };
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));
jest.mock('expo-camera', () => {
  const answer = async () => ({ granted: mockCamera.granted, canAskAgain: false });
  const { createPermissionHook } = jest.requireActual('expo-modules-core');
  return {
    CameraView: 'CameraView',
    useCameraPermissions: createPermissionHook({ getMethod: answer, requestMethod: answer }),
  };
});

async function openScanner({ granted = true } = {}) {
  jest.useFakeTimers();
  mockCamera.granted = granted;
  const onScanned = jest.fn();
  render(<ScanButton label="Scan number" onScanned={onScanned} />);
  fireEvent.press(screen.getByLabelText('Scan number'));
  await advance();
  return onScanned;
}

const camera = () => screen.getByTestId('scanner-camera');

test('a code that is reported again and again fills the field once, and the camera is unmounted', async () => {
  const onScanned = await openScanner();
  const report = camera().props.onBarcodeScanned;
  act(() => ['null', 'SH01-0007', 'SH01-0007', 'OTHER-CODE'].forEach((data) => report({ type: 'code128', data })));
  expect(onScanned.mock.calls).toEqual([['SH01-0007', []]]);
  expect(screen.queryByTestId('scanner-camera')).toBeNull();
});

test('the camera is asked for every format, has no children, and lights its torch', async () => {
  await openScanner();
  expect(camera().props.barcodeScannerSettings.barcodeTypes).toEqual(['code128', 'ean13', 'upc_a', 'code39', 'qr']);
  expect(camera().children).toEqual([]);
  expect(camera().props.enableTorch).toBe(false);
  fireEvent.press(screen.getByTestId('scanner-torch'));
  expect(camera().props.enableTorch).toBe(true);
});

test('each 20 seconds without a read say to try again or type it', async () => {
  await openScanner();
  for (let attempt = 0; attempt < 2; attempt++) {
    await advance(19_999);
    expect(screen.queryByText('Try again or type it')).toBeNull();
    await advance(1);
    expect(screen.getByText('Try again or type it')).toBeOnTheScreen();
    fireEvent.press(screen.getByTestId('scanner-retry'));
  }
});

test('a refusal links to Settings, and a permission given there is noticed on return', async () => {
  await openScanner({ granted: false });
  expect(screen.getByTestId('scanner-manual')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();

  mockCamera.granted = true;
  await act(async () => AppState.addEventListener.mock.calls.at(-1)[1]('active'));
  expect(camera()).toBeOnTheScreen();
});

test('a camera that cannot start gives way to typing', async () => {
  const onScanned = await openScanner();
  fireEvent(camera(), 'mountError', { message: 'In use' });
  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByTestId('scanner-manual'), 'SH01-0007\r\n');
  fireEvent.press(screen.getByTestId('scanner-manual-use'));
  expect(onScanned.mock.calls).toEqual([['SH01-0007', []]]);
});

test('the app does not ask for the microphone', () => {
  const [, options] = app.expo.plugins.find(([name]) => name === 'expo-camera');
  expect(options).toMatchObject({ microphonePermission: false, recordAudioAndroid: false });
});
