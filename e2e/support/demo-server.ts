import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const COMMAND = resolve(import.meta.dirname, '../../bin/waybills.js');

export const PASSWORD = 'made-up-password';
export const SERVICE_KEY = 'made-up-service-key-for-tests';

export const USERS = {
  clerk: 'clerk@demo.test',
  supervisor: 'supervisor@demo.test',
  solo: 'solo@demo.test',
  other: 'other@demo.test',
} as const;
export type DemoUser = keyof typeof USERS;

export type DemoServer = {
  url: string;
  dataDir: string;
  stop(): Promise<void>;
  /** Starts it again on the same address and data. */
  start(): Promise<void>;
  dispose(): Promise<void>;
};

/** Runs the built `waybills demo` on a free port, with data of its own. `count` is the number of waybills in SH01. */
export async function startDemoServer(count?: number): Promise<DemoServer> {
  const dataDir = mkdtempSync(join(tmpdir(), 'waybills-demo-'));
  let child: ChildProcess | null = null;

  function launch(port: string): Promise<string> {
    const env = { HOST: '127.0.0.1', PORT: port, WAYBILLS_DATA_DIR: dataDir, WAYBILLS_DEMO_COUNT: count?.toString() };
    const started = spawn(process.execPath, [COMMAND, 'demo'], {
      env: { ...process.env, ...env, WAYBILLS_DEMO_PASSWORD: PASSWORD, WAYBILLS_DEMO_SERVICE_KEY: SERVICE_KEY },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    child = started;
    return new Promise((listening, failed) => {
      started.on('exit', (code) => failed(new Error(`The demo server ended with code ${code}.`)));
      started.stdout.on('data', (text) => {
        const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(String(text)) ?? [];
        if (address) listening(address);
      });
    });
  }

  async function stop(): Promise<void> {
    if (child?.kill('SIGKILL')) await once(child, 'exit');
    child = null;
  }

  const url = await launch('0');
  return {
    url,
    dataDir,
    stop,
    start: async () => void (await launch(new URL(url).port)),
    dispose: () => stop().then(() => rmSync(dataDir, { recursive: true })),
  };
}
