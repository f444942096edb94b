import { render, screen } from '@testing-library/react-native';
import { sampleWaybill } from '@waybills/domain/testing';

import { MoneyTiles } from './money-tiles';

const split = sampleWaybill({
  settlementMethod: 'split',
  splitPrepaidCents: 15_000,
  splitCollectCents: 5_000,
  codCents: 90_000,
});

test('the tiles say who pays what, and what the driver collects', () => {
  render(<MoneyTiles waybill={split} />);
  expect(screen.getByTestId('charges-tiles')).toHaveTextContent(
    /Due now\+ 150\.00Sample Tools Ltd.*Due on delivery\+ 50\.00Sample Hardware.*Driver collects950\.00/,
  );
});

test('nothing is due on a voided waybill', () => {
  render(<MoneyTiles waybill={{ ...split, status: 'voided' }} />);
  expect(screen.getByTestId('charges-tiles')).toHaveTextContent('Total200.00Nothing is due on a voided waybill');
});
