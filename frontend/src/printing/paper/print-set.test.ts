import { sampleWaybill } from '@waybills/domain/testing';

import { PARTS, watermarks } from '../parts';
import { buildPrintSet } from './print-set';

function build({ parts = PARTS, copies = 1, marks = [], text = 'Made up', ...changes } = {}) {
  const paper = {
    waybill: sampleWaybill(changes),
    organization: { name: 'Sample Freight', printHeader: text && `${text}\n${text}` },
    branch: { name: text, code: 'SH01' },
    cities: new Map([['city-sh', { name: text }]]),
    watermarks: marks,
  };
  return buildPrintSet(paper, parts, copies);
}

const wordsOf = (html) => html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
const pagesOf = (options) => build(options).split('<section').slice(1).map(wordsOf);

const CHARGED = {
  settlementMethod: 'collect',
  freightCents: 1999,
  otherFeesCents: 115,
  codCents: 50_000,
  totalCents: 2095,
  ledgerLines: [
    { direction: 'receivable', counterparty: 'Secret Insurer', label: 'Insurance', amountCents: 10 },
    { direction: 'payable', counterparty: 'Secret Carrier', label: 'Rebate', amountCents: 29 },
  ],
};

test('parts come in their own order, each as often as asked', () => {
  const names = pagesOf({ parts: ['company', 'customer'], copies: 2 }).map((page) => /\w+ copy/.exec(page)[0]);
  expect(names).toEqual(['Customer copy', 'Customer copy', 'Company copy', 'Company copy']);
});

test('every part shows charges that add up, and only the company’s own name a counterparty', () => {
  const pages = pagesOf(CHARGED);
  for (const page of pages) {
    expect(page).toContain('Freight 19.99 Other fees 1.15 Other receivables + 0.10 Other payables − 0.29 Total 20.95');
    expect(page).toContain('14 Mar 2025');
  }
  expect(pages.map((page) => page.includes('Secret'))).toEqual([false, true, false, true]);
});

test.each([
  ['collect', '520.95'],
  ['prepaid', '500.00'],
])('the consignee’s copy of a %s waybill says to collect %s', (settlementMethod, amount) => {
  expect(pagesOf({ ...CHARGED, settlementMethod })[0]).toContain(`To collect ${amount}`);
});

test('every field is printed as text', () => {
  const text = '<img src=x onerror="alert(1)">&amp;';
  const fields = ['number', 'customerRef', 'remarks', 'voidReason'].concat(
    ['consignor', 'consignee'].flatMap((party) => [`${party}Name`, `${party}Phone`, `${party}Address`]),
  );
  const html = build({
    text,
    status: 'voided',
    ...Object.fromEntries(fields.map((field) => [field, text])),
    cargoLines: [{ name: text, packages: 1 }],
    ledgerLines: [{ direction: 'payable', counterparty: text, label: text, amountCents: 1 }],
  });
  expect(html).toContain('&#60;img src=x onerror=&#34;alert(1)&#34;&#62;&#38;amp;');
  expect(html).not.toMatch(/<img|&amp;/);
});

test('the pages need nothing that a phone’s print view lacks', () => {
  const html = build();
  expect(html).toMatch(/^<!doctype html>/);
  expect(html).not.toMatch(/background|url\(|src=|href=|<script/);
  expect(html).toMatch(/@page \{\s*margin: 0;/);
});

test('an empty draft prints under the organisation’s name, without codes', () => {
  const blank = { text: '', number: null, date: null, consigneeName: null, cargoLines: [] };
  expect(pagesOf(blank)[0]).toMatch(/Sample Freight .* No number yet/);
  expect(build(blank)).not.toMatch(/<svg|null|undefined/);
});

test.each([
  ['submitted', true, []],
  ['locked', true, []],
  ['submitted', false, ['UNSYNCED']],
  ['draft', false, ['DRAFT', 'UNSYNCED']],
  ['voided', true, ['VOID']],
])('a %s waybill (confirmed: %s) has %j on each page, run-on pages too', (status, confirmed, expected) => {
  const cargoLines = Array(60).fill({ name: 'Crate', packages: 1 });
  const pages = pagesOf({ cargoLines, marks: watermarks(status, confirmed) });
  expect(pages.length).toBeGreaterThan(4);
  for (const page of pages) expect(page.match(/DRAFT|VOID|UNSYNCED/g) ?? []).toEqual(expected);
});
