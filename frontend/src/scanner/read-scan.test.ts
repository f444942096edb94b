import { readScan } from './read-scan';

const plain = (text) => ({ text, alternatives: [] });
const padded = { text: '0012345678905', alternatives: ['012345678905'] };

test.each([
  ['iOS drops an EAN-13’s leading 0', { type: 'ean13', data: '012345678905' }, padded],
  ['Android calls that EAN-13 a UPC-A', { type: 'upc_a', data: '012345678905', raw: '012345678905' }, padded],
  ['a browser gives all 13 digits', { type: 'ean13', data: '0012345678905' }, padded],
  ['another EAN-13 is left alone', { type: 'ean13', data: '6901234567892' }, plain('6901234567892')],
  ['no other type is padded', { type: 'code128', data: '012345678905' }, plain('012345678905')],
  ['iOS names Code39 in its own way', { type: 'org.iso.Code39', data: '001EC947D49B' }, plain('001EC947D49B')],
  [
    'Android shortens a structured QR code',
    { type: 'qr', data: 'Depot', raw: 'WIFI:S:Depot;;' },
    plain('WIFI:S:Depot;;'),
  ],
  [
    'Android marks GS1-128',
    { type: 'code128', data: 'x', raw: ']C100123456789012345675' },
    plain('00123456789012345675'),
  ],
  ['Android spells out a missing raw text', { type: 'qr', data: 'SH01-0007', raw: 'null' }, plain('SH01-0007')],
  ['Android spells out both', { type: 'qr', data: 'null', raw: 'null' }, null],
  ['a line ending follows the code', { type: 'qr', data: '\x1dSH01-0007\r\n' }, plain('SH01-0007')],
  ['two GS1 fields are not joined', { type: 'code128', data: '91AB12\x1d92CD34' }, plain('91AB12\x1d92CD34')],
  ['a blank code is no read', { type: 'qr', data: ' \r\n' }, null],
])('%s', (_, result, scan) => {
  expect(readScan(result)).toEqual(scan);
});
