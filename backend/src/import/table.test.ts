import { expect, test } from 'vitest';

import { readTable } from './table';

const COLUMNS = { name: { required: true }, phone: { required: true, otherNames: ['tel'] }, address: {} };
const CELLS = { name: 'Li Wei', phone: '02155550100', address: '1, Quay Road, Unit 2' };

const rowsOf = (csv) => [...readTable(csv, COLUMNS).rows];

test.each(
  Object.entries({
    commas: 'name,phone,address\nLi Wei,02155550100,"1, Quay Road, Unit 2"\n',
    'semicolons, outnumbered by commas': 'name;phone;address\r\nLi Wei;02155550100;1, Quay Road, Unit 2',
    'tabs and old Mac line ends': 'name\tphone\taddress\rLi Wei\t02155550100\t1, Quay Road, Unit 2\r',
    'other headings in another order': ' Address | TEL. |Name *\n1, Quay Road, Unit 2| 02155550100 |Li Wei',
    'a title and blank rows':
      'Customers, March;;\n\n;;\nname;phone;address\n;;\nLi Wei;02155550100;1, Quay Road, Unit 2;\n\n',
    'no-break spaces': 'name;phone;address\nLi\u00a0Wei\u00a0;02155550100;1, Quay Road, Unit\u202f2',
    'a phone kept as text by a formula': 'name;phone;address\nLi Wei;="02155550100";1, Quay Road, Unit 2',
    'a phone kept as text by an apostrophe': "name;phone;address\nLi Wei;'02155550100;1, Quay Road, Unit 2",
  }),
)('it reads %s', (_, csv) => {
  expect(rowsOf(csv)).toEqual([{ number: expect.any(Number), cells: CELLS }]);
  expect(readTable(csv, COLUMNS).unusedHeadings).toEqual([]);
});

test('rows are numbered as a spreadsheet shows them', () => {
  const rows = rowsOf('Title\nname,phone,address\nA,1,"two\nlines"\n\nB,2,');
  expect(rows.map(({ number }) => number)).toEqual([3, 5]);
});

test('a row whose cells have slipped, or whose quote is open, is named rather than misread', () => {
  expect(rowsOf('name,phone,address\nA,1,1, Quay Road\nB,2,"Quay Road\nC,3,')).toEqual([
    { number: 2, problem: expect.stringContaining('More cells') },
    { number: 3, problem: expect.stringContaining('not closed') },
  ]);
});

test.each([498, 499, 500, 1_499])('each of %i rows is read once, however the file ends', (length) => {
  const names = Array.from({ length }, (_, at) => `Shop ${at}`);
  for (const address of ['Quay Road', '"two\nlines"']) {
    for (const end of ['', '\n']) {
      const rows = rowsOf(`name,phone,address\n${names.map((name) => `${name},1,${address}`).join('\n')}${end}`);
      expect(rows).toMatchObject(names.map((name, at) => ({ number: at + 2, cells: { name } })));
    }
  }
});

test('a missing or doubled column is named', () => {
  expect(() => readTable('name,address\nA,B', COLUMNS)).toThrow('no column headed: phone.');
  expect(() => readTable('', COLUMNS)).toThrow('no column headed: name, phone.');
  expect(() => readTable('name,phone,tel\nA,1,2', COLUMNS)).toThrow('mean “phone”');
});
