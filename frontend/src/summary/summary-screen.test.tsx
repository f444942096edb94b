import { fireEvent, screen } from '@testing-library/react-native';
import { addDays, localDate } from '@waybills/domain';
import { shareAsync } from 'expo-sharing';

import { advance, newPhone, renderApp, setOnline } from '@/testing/render-app';

const mockFiles = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (folder: string, name: string) {
    const uri = `${folder}/${name}`;
    return { uri, create: () => mockFiles.set(uri, ''), write: (text: string) => mockFiles.set(uri, text) };
  },
}));

async function openSummary() {
  const server = await newPhone();
  const today = localDate(Date.now());
  server.addWaybill({ number: 'PREPAID', submittedOn: today });
  server.addWaybill({ number: 'COLLECT', submittedOn: today, settlementMethod: 'collect', freightCents: 8_000 });
  server.addWaybill({ number: 'EARLIER', submittedOn: addDays(today, -1), freightCents: 4_200 });
  server.addWaybill({ number: 'ELSEWHERE', submittedOn: today, branchId: 'branch-hz' });
  await renderApp({ user: 'supervisor', url: '/summary' });
  await screen.findByTestId('summary-all');
  return { server, today };
}

test('the summary counts this branch’s day, and a figure opens its waybills', async () => {
  await openSummary();
  expect(screen.getByTestId('summary-all')).toHaveTextContent('280.00');
  expect(screen.getByTestId('summary-dueNow')).toHaveTextContent('+ 200.00');

  fireEvent.press(screen.getByTestId('summary-dueOnDelivery'));
  expect(await screen.findAllByTestId(/^waybill-row-/)).toHaveLength(1);
  expect(screen.getByTestId('waybill-row-COLLECT')).toBeOnTheScreen();
});

test('one day’s figures never stand under another’s date, however late the reply', async () => {
  const { server } = await openSummary();
  server.switches.delayMs = 5_000;
  fireEvent.press(screen.getByTestId('summary-previous-day'));
  await advance(100);
  expect(screen.queryByTestId('summary-all')).toBeNull();

  server.switches.delayMs = 0;
  fireEvent.press(screen.getByTestId('summary-next-day'));
  await advance(10_000);
  expect(screen.getByTestId('summary-all')).toHaveTextContent('280.00');
});

test('figures read before the link was lost are kept, and marked as such', async () => {
  const { server } = await openSummary();
  await setOnline(server, false);
  expect(await screen.findByTestId('summary-error')).toHaveTextContent(/This may be out of date/);
  expect(screen.getByTestId('summary-all')).toHaveTextContent('280.00');
});

test('sharing hands a CSV file to the system, and says when that fails', async () => {
  const { today } = await openSummary();
  const uri = `file:///cache/day-summary-SH01-${today}.csv`;
  jest.mocked(shareAsync).mockResolvedValueOnce().mockRejectedValueOnce(new Error('No app can open it.'));

  fireEvent.press(screen.getByTestId('summary-share'));
  await advance();
  expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' }));
  expect(mockFiles.get(uri)).toContain('Day,Total,2,280.00,200.00,80.00');

  fireEvent.press(screen.getByTestId('summary-share'));
  expect(await screen.findByText(/could not be shared: No app can open it/)).toBeOnTheScreen();
});
