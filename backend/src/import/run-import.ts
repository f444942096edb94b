import { isDeepStrictEqual } from 'node:util';

import { Refused } from '@waybills/domain';

import type { Outcome } from '../admin/outcome';
import { refusalLines } from '../admin/mistake';
import type { Database } from '../db';
import type { Importer } from './importer';
import { readTable, type BadRow, type Row } from './table';

export type ImportOptions = {
  orgId: string;
  dryRun?: boolean;
  onProgress?(step: 'Read' | 'Matched', done: number, of: number): void;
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
  const { rows, badRows, unusedHeadings } = readTable(csv, importer.columns);
  const counts = { added: 0, changed: 0, unchanged: 0, repeated: 0 };

  async function forEach<Item extends { number: number }>(
    step: 'Read' | 'Matched',
    items: Item[],
    take: (item: Item) => Promise<void>,
  ): Promise<void> {
    for (const [index, item] of items.entries()) {
      await take(item).catch((error: unknown) => {
        if (!(error instanceof Refused)) throw error;
        badRows.push(...refusalLines(error.refusal).map((problem) => ({ number: item.number, problem })));
      });
      if ((index + 1) % PROGRESS_ROWS === 0) onProgress?.(step, index + 1, items.length);
    }
  }

  const read = await importer.reader(db, orgId);
  const records = new Map<string, Row<Name> & { input: Input }>();
  await forEach('Read', rows, async ({ number, cells }) => {
    const input = await read(cells);
    const key = importer.keyOf(input);
    const first = records.get(key);
    if (!first) records.set(key, { number, cells, input });
    else if (isDeepStrictEqual(first.cells, cells) || isDeepStrictEqual(first.input, input)) counts.repeated++;
    else badRows.push({ number, problem: `Has the ${importer.keyWords} of row ${first.number}, but other details` });
  });

  // A dry run is the real one, undone at the end, so it finds exactly what the real one would.
  await db
    .write(async (writer) => {
      const saver = await importer.saver(writer, orgId);
      await forEach('Matched', [...records.values()], async ({ input }) => void counts[await saver.save(input)]++);
      if (dryRun || badRows.length > 0) throw new RollBack();
      await saver.finish?.();
    })
    .catch((error: unknown) => {
      if (!(error instanceof RollBack)) throw error;
    });

  return { counts, badRows: badRows.sort((a, b) => a.number - b.number), unusedHeadings };
}
