import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

import { advance, newPhone, renderSignedIn, setOnline } from '@/testing/render-app';

import { openPrintSheet, PrintSheetHost } from './open-print-sheet';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const isIos = Platform.OS === 'ios';
let standIn;
let waybill;

const printCount = () => standIn.records.waybills.get(waybill.id).printCount;

async function press(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await advance();
}

/** iOS reports that it printed. On Android the clerk says so. */
async function printToTheEnd() {
  await press('print-start');
  if (!isIos) await press('print-printed');
}

beforeEach(async () => {
  printAsync.mockReset().mockResolvedValue();
  standIn = await newPhone();
  waybill = standIn.addWaybill();
  await renderSignedIn(<PrintSheetHost />);
  await act(() => openPrintSheet(waybill.id));
});

test('all four parts go to the dialog as A4 at their own text size, and the print is counted', async () => {
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
  await press('print-copies-3');
  await printToTheEnd();
  expect(printAsync.mock.calls).toEqual([[{ html: expect.any(String), width: 595, height: 842, textZoom: 100 }]]);
  expect(printAsync.mock.calls[0][0].html.match(/<section/g)).toHaveLength(12);
  expect(printCount()).toBe(1);
  expect(screen.queryByTestId('print-sheet')).toBeNull();
});

test('nothing prints with no part ticked', async () => {
  for (const part of ['consignee', 'operations', 'customer', 'company']) await press(`print-part-${part}`);
  await press('print-start');
  expect(screen.getByText('Tick at least one part')).toBeOnTheScreen();
  expect(printAsync).not.toHaveBeenCalled();
});

test('a second tap while the dialog opens does nothing, and nothing is counted yet', async () => {
  printAsync.mockReturnValue(new Promise(() => undefined));
  const start = screen.getByTestId('print-start');
  await act(async () => [start, start].forEach((button) => fireEvent.press(button)));
  expect(printAsync).toHaveBeenCalledTimes(1);
  expect(printCount()).toBe(0);
});

test('a cancelled print is not counted, and opens this platform’s help', async () => {
  if (isIos) printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await press('print-start');
  if (!isIos) await press('print-not-printed');
  expect(screen.getByTestId('print-help')).toHaveTextContent(isIos ? /Wi-Fi.*AirPrint.*Double-sided/ : /Wi-Fi.*Mopria/);
  expect(screen.queryByTestId('print-problem')).toBeNull();
  expect(printCount()).toBe(0);
});

test('a failed print says so, opens the help and can be tried again', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await press('print-start');
  expect(screen.getByTestId('print-problem')).toBeOnTheScreen();
  expect(screen.getByTestId('print-help')).toBeOnTheScreen();
  await printToTheEnd();
  expect(printCount()).toBe(1);
});

test('a count that the device could not store is told, and is tried again without printing again', async () => {
  const write = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('Disk full'));
  await printToTheEnd();
  AsyncStorage.setItem.mockImplementation(write);
  expect(screen.getByText('The print was not counted')).toBeOnTheScreen();
  await press('print-printed');
  expect([printAsync.mock.calls.length, printCount()]).toEqual([1, 1]);
});

test('offline pages are marked UNSYNCED, and the count follows on reconnecting', async () => {
  await setOnline(standIn, false);
  await printToTheEnd();
  expect(printAsync.mock.calls[0][0].html.match(/UNSYNCED/g)).toHaveLength(4);
  expect(printCount()).toBe(0);
  await setOnline(standIn, true);
  expect(printCount()).toBe(1);
});
