import { expect, test } from 'vitest';

import { readTable } from './table';

const COLUMNS = { name: { required: true }, phone: { required: true, otherNames: ['tel'] }, address: {} };
const CELLS = { name: 'Li Wei', phone: '02155550100', address: '1, Quay Road, Unit 2' };

test.each(
  Object.entries({
    commas: 'name,phone,address\nLi Wei,02155550100,"1, Quay Road, Unit 2"\n',
    'semicolons, outnumbered by commas': 'name;phone;address\r\nLi Wei;02155550100;1, Quay Road, Unit 2',
    'tabs and old Mac line ends': 'name\tphone\taddress\rLi Wei\t02155550100\t1, Quay Road, Unit 2\r',
    'other headings in another order': ' Address | TEL. |Name *\n1, Quay Road, Unit 2| 02155550100 |Li Wei',
    'a title and blank rows':
      'Customers, March;;\n\n;;\nname;phone;address\n;;\nLi Wei;02155550100;1, Quay Road, Unit 2;\n\n',
    'a phone kept as text by a formula': 'name;phone;address\nLi Wei;="02155550100";1, Quay Road, Unit 2',
    'a phone kept as text by an apostrophe': "name;phone;address\nLi Wei;'02155550100;1, Quay Road, Unit 2",
  }),
)('it reads %s', (_, csv) => {
  expect(readTable(csv, COLUMNS)).toEqual({
    rows: [{ number: expect.any(Number), cells: CELLS }],
    badRows: [],
    unusedHeadings: [],
  });
});

test('rows are numbered as a spreadsheet shows them', () => {
  const { rows } = readTable('Title\nname,phone,address\nA,1,"two\nlines"\n\nB,2,', COLUMNS);
  expect(rows.map(({ number }) => number)).toEqual([3, 5]);
});

test('a row whose cells have slipped, or whose quote is open, is named rather than misread', () => {
  const { rows, badRows } = readTable('name,phone,address\nA,1,1, Quay Road\nB,2,"Quay Road\nC,3,', COLUMNS);
  expect(rows).toEqual([]);
  expect(badRows.map(({ number }) => number)).toEqual([2, 3]);
});

test('a missing or doubled column is named', () => {
  expect(() => readTable('name,address\nA,B', COLUMNS)).toThrow('no column headed: phone.');
  expect(() => readTable('', COLUMNS)).toThrow('no column headed: name, phone.');
  expect(() => readTable('name,phone,tel\nA,1,2', COLUMNS)).toThrow('mean “phone”');
});
