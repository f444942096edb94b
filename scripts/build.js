import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { root } from './shell.js';

const SHARED = ['package-lock.json', 'domain/src', 'scripts'];
const APP = [
  'app',
  'assets',
  'constants',
  'plugins',
  'public',
  'src',
  'app.json',
  'index.ts',
  'index.web.ts',
  'babel.config.js',
  'metro.config.js',
];

const TARGETS = {
  server: {
    output: 'dist/waybills.js',
    sources: [...SHARED, 'package.json', 'backend/src'],
    build: async () => (await import('./build-server.js')).buildServer(),
  },
  web: {
    output: 'dist/web/sw.js',
    sources: [...SHARED, ...APP.map((path) => `frontend/${path}`)],
    build: async () => (await import('./build-web.js')).buildWeb(),
  },
};

function filesOf(source) {
  const path = join(root, source);
  if (!statSync(path).isDirectory()) return [source];
  return readdirSync(path)
    .filter((name) => !name.includes('.test.'))
    .flatMap((name) => filesOf(`${source}/${name}`));
}

function fingerprint(sources) {
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
  for (const file of sources.flatMap(filesOf).sort()) hash.update(file).update(readFileSync(join(root, file)));
  return hash.digest('hex');
}

// Builds the named targets, or both, unless their sources are unchanged.
for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(TARGETS)) {
  const { output, sources, build } = TARGETS[name];
  const stamp = join(root, 'dist', `.${name}-sources`);
  const current = fingerprint(sources);
  if (existsSync(join(root, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) continue;
  console.error(`Building the ${name === 'web' ? 'web app' : name}…`);
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, current);
}
