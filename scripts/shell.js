import { spawnSync } from 'node:child_process';
import { delimiter, join, resolve } from 'node:path';

export const root = resolve(import.meta.dirname, '..');

/** The environment of every tool: the project's own commands first, and Expo kept off the network. */
export const toolEnv = {
  ...process.env,
  PATH: [join(root, 'node_modules', '.bin'), process.env.PATH].join(delimiter),
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Runs a command line from the project's root, and ends this process if it fails. */
export function run(command, { cwd = '.', env = {} } = {}) {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    cwd: join(root, cwd),
    env: { ...toolEnv, ...env },
  });
  if (status === 0) return;
  console.error(`\nFailed: ${command}`);
  process.exit(status ?? 1);
}
