import { isDeepStrictEqual } from 'node:util';

import type { Outcome } from '../admin/outcome';
import type { Database } from '../db';
import { badRowsOf, type Importer } from './importer';
import { readTable, type BadRow } from './table';

export type ImportOptions = {
  orgId: string;
  dryRun?: boolean;
  onProgress?(step: 'Read' | 'Matched', done: number): void;
};

/** With any bad row, nothing was stored. `repeated` counts rows that only repeat an earlier one. */
export type ImportReport = {
  counts: Record<Outcome | 'repeated', number>;
  badRows: BadRow[];
  unusedHeadings: string[];
};

const PROGRESS_ROWS = 10_000;

class RollBack extends Error {}

/** Stores all of a file or none of it. A bad row does not stop the run, so that one run names them all. */
export async function runImport<Name extends string, Input>(
  db: Database,
  importer: Importer<Name, Input>,
  csv: string,
  { orgId, dryRun, onProgress }: ImportOptions,
): Promise<ImportReport> {
  const { rows, unusedHeadings } = readTable(csv, importer.columns);
  const counts = { added: 0, changed: 0, unchanged: 0, repeated: 0 };
  const badRows: BadRow[] = [];
  const done = { Read: 0, Matched: 0 };
  const advance = (step: keyof typeof done): void => {
    if (++done[step] % PROGRESS_ROWS === 0) onProgress?.(step, done[step]);
  };

  const read = await importer.reader(db, orgId);
  const records = new Map<string, { number: number; input: Input }>();
  for (const row of rows) {
    const { number } = row;
    advance('Read');
    if ('problem' in row) {
      badRows.push(row);
      continue;
    }
    try {
      const input = await read(row.cells);
      const key = importer.keyOf(input);
      const first = records.get(key);
      if (!first) records.set(key, { number, input });
      else if (isDeepStrictEqual(first.input, input)) counts.repeated++;
      else badRows.push({ number, problem: `Has the ${importer.keyWords} of row ${first.number}, but other details` });
    } catch (error) {
      badRows.push(...badRowsOf(number, error));
    }
  }

  // A dry run is the real one, undone at the end, so it finds exactly what the real one would.
  await db
    .write(async (writer) => {
      for await (const result of importer.save(writer, orgId, records)) {
        advance('Matched');
        if (Array.isArray(result)) badRows.push(...result);
        else counts[result]++;
      }
      if (dryRun || badRows.length > 0) throw new RollBack();
    })
    .catch((error: unknown) => {
      if (!(error instanceof RollBack)) throw error;
    });

  return { counts, badRows: badRows.sort((a, b) => a.number - b.number), unusedHeadings };
}
