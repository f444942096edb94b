import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import * as z from 'zod';

import type { SeedResult } from './run-seed';
import type { Tally } from './world/world';

// npm run simulate -- [--seeds 10000] [--from 1] [--workers N]   runs many seeds and counts what happened in them
// npm run simulate -- --replay SEED                              prints one seed's run step by step
const count = z.coerce.number().int().positive();
const optionsSchema = z.object({
  seeds: count.default(10_000),
  from: count.default(1),
  workers: count.default(availableParallelism()),
  replay: count.optional(),
});
const flags = Object.fromEntries(Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' as const }]));
const { seeds, from, workers, replay } = optionsSchema.parse(parseArgs({ options: flags }).values);

const totals: Tally = {};
let [next, done, failed] = [from, 0, 0];

function take({ seed, violations, tally }: SeedResult): void {
  for (const [what, times] of Object.entries(tally)) totals[what] = (totals[what] ?? 0) + times;
  for (const violation of violations) console.log(`Seed ${seed}: ${violation}`);
  if (violations.length > 0) failed++;
  if (++done % 500 === 0) console.error(`${done} of ${seeds} seeds, ${failed} failed`);
}

async function keepWorkerBusy(): Promise<void> {
  // As in a release build, Redux then skips its development checks.
  const env = { ...process.env, NODE_ENV: 'production' };
  const execArgv = [...process.execArgv, '--max-semi-space-size=64'];
  const worker = fork(new URL('worker.ts', import.meta.url), { env, execArgv });
  let seed = 0;
  worker.on('exit', (code) => {
    if (code !== 0) throw new Error(`Seed ${seed} crashed its worker.`);
  });
  while (next < from + seeds) {
    worker.send((seed = next++));
    take((await once(worker, 'message'))[0]);
  }
  worker.disconnect();
}

const startedAt = Date.now();
if (replay) {
  const result = await (await import('./run-seed')).runSeed(replay);
  console.log(result.trace.join('\n'));
  take(result);
} else {
  await Promise.all(Array.from({ length: Math.min(workers, seeds) }, keepWorkerBusy));
  for (const what of Object.keys(totals).sort())
    console.log(`${totals[what]!.toLocaleString('en').padStart(11)}  ${what}`);
}
console.log(`${done - failed} of ${done} seeds passed in ${Math.round((Date.now() - startedAt) / 1_000)} s.`);
if (failed > 0 && !replay) console.log('See one run with: npm run simulate -- --replay SEED');
process.exitCode = failed > 0 ? 1 : 0;
