import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';

import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { buildServer } from '../../../../scripts/build-server.js';
import { freshDatabase } from '../../testing';

export const PASSWORD = 'made-up-password';
export const BOSS = 'boss@example.test';

export type Ended = { code: number | null; out: string; err: string };
export type Running = { url: string; printed: string; stop(signal?: NodeJS.Signals): Promise<Ended> };

export type Installation = {
  /** The working folder. The data is in its `data`. */
  folder: string;
  /** Runs a command line, in which double quotes group words. */
  run(line: string, input?: string): Promise<Ended>;
  /** The same, but it must succeed. Gives what it printed. */
  ok(line: string, input?: string): Promise<string>;
  /** Sets up an organisation with the branch SH01 and one supervisor. */
  init(name?: string, email?: string): Promise<string>;
  start(line?: string): Promise<Running>;
  write(name: string, content: string | Buffer): void;
};

// Under node_modules, so that the bundle finds its native packages.
const COMMAND = resolve(import.meta.dirname, `../../../../node_modules/.cache/waybills-${process.pid}/waybills.mjs`);

beforeAll(() => buildServer(COMMAND));
afterAll(() => rmSync(dirname(COMMAND), { recursive: true }));

/**
 * The bundled command with an empty folder of its own, until the test ends. Its database is PostgreSQL when
 * WAYBILLS_TEST_DATABASE_URL is set, unless `settings` names a DATABASE_URL.
 */
export async function install(settings: Record<string, string> = {}): Promise<Installation> {
  const folder = mkdtempSync(join(tmpdir(), 'waybills-test-'));
  const fresh = 'DATABASE_URL' in settings ? null : await freshDatabase();
  const DATABASE_URL = fresh && 'url' in fresh.location ? fresh.location.url : '';
  const env = { DATABASE_URL, PORT: '0', WAYBILLS_DATA_DIR: 'data', ...settings };
  const children: ChildProcessWithoutNullStreams[] = [];
  onTestFinished(async () => {
    await Promise.all(children.map((child) => child.kill('SIGKILL') && once(child, 'exit')));
    await fresh?.drop();
    rmSync(folder, { recursive: true });
  });

  function launch(line: string, input = ''): [ChildProcessWithoutNullStreams, Promise<Ended>] {
    const words = Array.from(line.matchAll(/"([^"]*)"|\S+/g), ([word, quoted]) => quoted ?? word);
    const child = spawn(process.execPath, [COMMAND, ...words], { cwd: folder, env });
    children.push(child);
    child.stdin.end(input);
    let out = '';
    child.stdout.setEncoding('utf8').on('data', (more) => (out += more));
    return [
      child,
      Promise.all([text(child.stderr), once(child, 'close')]).then(([err, [code]]) => ({ code, out, err })),
    ];
  }

  async function ok(line: string, input?: string): Promise<string> {
    const { code, out, err } = await launch(line, input)[1];
    if (code !== 0) throw new Error(`“waybills ${line}” ended with ${code}: ${err}`);
    return out;
  }

  return {
    folder,
    ok,
    run: (line, input) => launch(line, input)[1],
    write: (name, content) => writeFileSync(join(folder, name), content),
    init: (name = 'Example Freight', email = BOSS) =>
      ok(
        `init --name "${name}" --city-code SHA --city-name Shanghai --branch-code SH01 --branch-name Depot ` +
          `--email ${email} --user-name "Li Wei"`,
        PASSWORD,
      ),
    start: (line = 'serve') =>
      new Promise((started, failed) => {
        const [child, ended] = launch(line);
        const stop: Running['stop'] = (signal) => (child.kill(signal), ended);
        child.stdout.once('data', (printed: string) => started({ url: /http\S+/.exec(printed)![0], printed, stop }));
        void ended.then(({ err }) => failed(new Error(`“waybills ${line}” ended: ${err}`)));
      }),
  };
}
