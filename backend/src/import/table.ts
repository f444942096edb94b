import { foldText } from '@waybills/domain';
import Papa from 'papaparse';

import { Mistake } from '../admin/mistake';

/** A column that an import reads. It is found under its own name or any of the others. */
export type Column = { required?: boolean; otherNames?: readonly string[] };
export type Columns<Name extends string> = Record<Name, Column>;

/** Rows are numbered as a spreadsheet shows them. A blank cell of an optional column is left out. */
export type Row<Name extends string> = { number: number; cells: Partial<Record<Name, string>> };
export type BadRow = { number: number; problem: string };
/** The rows are parsed as they are taken, so that a long file's cells are never all in memory. */
export type Table<Name extends string> = { rows: Iterable<Row<Name> | BadRow>; unusedHeadings: string[] };

type Header<Name> = { number: number; delimiter: string; headings: string[]; names: (Name | undefined)[] };

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_BEFORE_HEADER = 50;
const ROWS_A_PARSE = 500;
const NO_BREAK_SPACES = /[\u00a0\u2007\u202f]/g;

/** `E-mail`, `e mail` and `EMAIL *` are one heading. */
const headingKey = (heading: string): string => foldText(heading).replace(/[^\p{L}\p{N}]/gu, '');

/** Empties a blank cell, and drops the `="0123"` or `'0123` that keeps a spreadsheet from reading text as a number. */
const cellText = (cell: string): string =>
  cell
    .replace(NO_BREAK_SPACES, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(?=([\d+=@-].*))\2$/s, '$1$2');

/**
 * The header is the first row that names every required column, and the separator is the one under which it does.
 * Counting separators instead would be misled by a title line, or by commas in addresses.
 */
function findHeader<Name extends string>(text: string, columns: Columns<Name>): Header<Name> {
  const all = Object.keys(columns) as Name[];
  const required = all.filter((name) => columns[name].required);
  const nameByKey = new Map(
    all.flatMap((name) => [name, ...(columns[name].otherNames ?? [])].map((heading) => [headingKey(heading), name])),
  );
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: ROWS_BEFORE_HEADER, fastMode: false }).data.map(
      (headings, at) => {
        const names = headings.map((heading) => nameByKey.get(headingKey(heading)));
        const missing = required.filter((name) => !names.includes(name));
        return { number: at + 1, delimiter, headings, names, missing };
      },
    ),
  );
  const [best] = candidates.sort((a, b) => a.missing.length - b.missing.length || a.number - b.number);
  if (!best || best.missing.length > 0) {
    const missing = (best?.missing ?? required).join(', ');
    throw new Mistake(`The file has no column headed: ${missing}. This import reads ${all.join(', ')}.`);
  }

  const repeated = best.names.find((name, at) => name && best.names.indexOf(name) < at);
  if (repeated) throw new Mistake(`Two columns of row ${best.number} mean “${repeated}”. Remove or rename one.`);
  return best;
}

function* parseLines(text: string, delimiter: string): Generator<{ data: string[]; badlyQuoted: boolean }> {
  for (let rest = text; rest;) {
    const options = { delimiter, newline: '\n', preview: ROWS_A_PARSE, fastMode: false } as const;
    const { data: lines, errors, meta } = Papa.parse<string[]>(rest, options);
    yield* lines.map((data, at) => ({ data, badlyQuoted: errors.some(({ row }) => row === at) }));
    rest = lines.length < ROWS_A_PARSE ? '' : rest.slice(meta.cursor);
  }
}

function* rowsBelow<Name extends string>(
  header: Header<Name>,
  text: string,
  columns: Columns<Name>,
): Generator<Row<Name> | BadRow> {
  let number = 0;
  for (const { data, badlyQuoted } of parseLines(text, header.delimiter)) {
    const texts = data.map(cellText);
    if (++number <= header.number || !texts.some(Boolean)) continue;

    if (badlyQuoted) {
      yield { number, problem: 'A quoted cell is not closed. Write a " inside a cell as ""' };
    } else if (texts.slice(header.headings.length).some(Boolean)) {
      yield { number, problem: 'More cells than the header has. Quote a cell that holds the separator' };
    } else {
      const cells: Row<Name>['cells'] = {};
      for (const [at, name] of header.names.entries()) {
        if (name && (texts[at] || columns[name].required)) cells[name] = texts[at] ?? '';
      }
      yield { number, cells };
    }
  }
}

/** Reads CSV as spreadsheets save it. */
export function readTable<Name extends string>(csv: string, columns: Columns<Name>): Table<Name> {
  const text = csv.replace(/\r\n?/g, '\n');
  const header = findHeader(text, columns);
  return {
    rows: rowsBelow(header, text, columns),
    unusedHeadings: header.headings.filter((heading, at) => !header.names[at] && heading.trim()),
  };
}
