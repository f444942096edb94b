import { afterEach, beforeEach, expect, test } from 'vitest';

import { EASTBANK, startTestServer, USERS } from '../testing';
import { branchImporter, cityImporter, userImporter } from './directory-importers';
import { partyImporter } from './party-importer';
import { runImport } from './run-import';

let server;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const load = (importer, csv, options) => runImport(server.db, importer, csv, { orgId: EASTBANK.id, ...options });
const parties = async () => (await (await server.as('supervisor'))('GET', '/parties')).body.items;
const signIn = (email, password) => server.withToken()('POST', '/auth/login', { email, password });
const problems = ({ badRows }) => badRows.map(({ number, problem }) => `${number} ${problem}`);

const HEADER = 'type,name,contact,phone,city,address';
const TOOLS = 'Shipper,Sample Tools,Li Wei,021 5555 0100,shanghai,1 Quay Road';

test.each([
  ['cities', cityImporter, 'code,name\n0791,Nanchang\nlz,Lanzhou'],
  ['branches', branchImporter, 'code,name,city\nbj01,North,Beijing\nBJ02,South,bj'],
  [
    'users',
    userImporter,
    'email,name,role,branches,password\na@x.test,A,Clerk,SH01 hz01,first-password\nb@x.test,B,admin,,',
  ],
  ['parties', partyImporter, `${HEADER}\n${TOOLS}\nconsignee,样品五金,,,HZ,`],
])('a dry run of %s stores nothing, and a second run adds nothing', async (_, importer, csv) => {
  expect((await load(importer, csv, { dryRun: true })).counts).toMatchObject({ added: 2 });
  expect((await load(importer, csv)).counts).toMatchObject({ added: 2 });
  expect((await load(importer, csv)).counts).toEqual({ added: 0, changed: 0, unchanged: 2, repeated: 0 });
});

test('one bad row stops a long file, and every bad row is named', async () => {
  const good = Array.from({ length: 600 }, (_, at) => `consignee,Shop ${at},,,,`);
  const bad = [
    'consignee,Rounded,,1.38E+10,,',
    'consignee,Decimal,,13800138000.00,,',
    'carrier,,,,,',
    'consignee,Lost,,,Atlantis,',
    TOOLS,
    TOOLS.replace('1 Quay', '2 Quay'),
  ];
  expect(problems(await load(partyImporter, [HEADER, ...good, ...bad].join('\n')))).toEqual([
    expect.stringMatching(/^602 phone: A spreadsheet made the number 1.38E\+10/),
    expect.stringMatching(/^603 phone: A spreadsheet/),
    '604 type: Choose consignor or consignee',
    '604 name: Enter a name',
    expect.stringMatching(/^605 city: .*Atlantis/),
    expect.stringMatching(/^607 .* row 606/),
  ]);
  expect(await parties()).toEqual([]);
});

test('a later file updates a party where devices will see it, and a blank cell erases nothing', async () => {
  expect((await load(partyImporter, `${HEADER}\n${TOOLS}\n${TOOLS}`)).counts).toMatchObject({ added: 1, repeated: 1 });
  const [first] = await parties();
  expect(first).toMatchObject({ type: 'consignor', phone: '021 5555 0100', cityId: 'city-eastbank-sh' });

  await load(partyImporter, `${HEADER}\nconsignor,Sample Tools,,02155550100,,2 Quay Road`);
  const { body } = await (await server.as('clerk'))('GET', `/parties?updatedSince=${first.updatedAt}`);
  expect(body.items).toMatchObject([{ id: first.id, version: 2, contact: 'Li Wei', address: '2 Quay Road' }]);
});

test('a party that a supervisor deleted stays deleted', async () => {
  await load(partyImporter, `${HEADER}\n${TOOLS}`);
  const [party] = await parties();
  await (
    await server.as('supervisor')
  )('PUT', `/parties/${party.id}`, { ...party, deleted: true });
  await load(partyImporter, `${HEADER}\n${TOOLS}`);
  expect(await parties()).toMatchObject([{ deleted: true }]);
});

test('a city name that two cities share must be given as a code', async () => {
  await load(cityImporter, 'code,name\nSU2,Suzhou');
  const report = await load(branchImporter, 'code,name,city\nSU01,Lake,suzhou');
  expect(problems(report)).toEqual([expect.stringContaining('SU or SU2')]);
});

test('a file gives first passwords only, and cannot take in another organisation’s user', async () => {
  const file = (email, password) => `email,name,role,branches,password\n${email},A,clerk,SH01,${password}`;
  await load(userImporter, file('a@x.test', 'first-password'));
  await load(userImporter, file('a@x.test', 'second-password'));
  expect((await signIn('a@x.test', 'first-password')).status).toBe(200);

  const report = await load(userImporter, file(USERS.other.email, 'first-password'));
  expect(problems(report)).toEqual([expect.stringContaining('another organisation')]);
});

test('a long file changes each stored party once', async () => {
  const file = (contact, length) =>
    [HEADER, ...Array.from({ length }, (_, at) => `consignee,Shop ${at},${contact},,,`)].join('\n');
  await load(partyImporter, file('Wu', 1_100));
  const { counts } = await load(partyImporter, file('Li', 1_101));
  expect(counts).toMatchObject({ added: 1, changed: 1_100, unchanged: 0 });
  expect((await load(partyImporter, file('Li', 1_101))).counts).toMatchObject({ unchanged: 1_101 });
});

test('a repeated user is one user, unless the passwords differ', async () => {
  const rows = ['first-password', 'first-password', 'other-password'].map((word) => `a@x.test,A,clerk,SH01,${word}`);
  const report = await load(userImporter, ['email,name,role,branches,password', ...rows].join('\n'));
  expect(report.counts.repeated).toBe(1);
  expect(problems(report)).toEqual([expect.stringMatching(/^4 .* row 2/)]);
});
