import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { root, run } from './shell.js';

// Installs the packed tarball outside the checkout, and checks that its `demo` and `serve` give the API and the whole
// web app. With an argument, such as a git address, it installs that instead.
const folder = mkdtempSync(join(tmpdir(), 'waybills-package-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

const PASSWORD = 'made-up-password';

function pack() {
  run(`npm pack --silent --pack-destination "${folder}"`);
  return join(folder, readdirSync(folder)[0]);
}

async function checkWebApp(url) {
  assert.match(await (await fetch(`${url}/settings`)).text(), /<script src="\/_expo\//);
  // The service worker lists every file of the app, so none can have been left out of the package.
  const files = [...(await (await fetch(`${url}/sw.js`)).text()).matchAll(/url:"([^"]+)"/g)];
  assert.ok(files.length > 3, 'The service worker lists the app’s files');
  for (const [, file] of files) assert.equal((await fetch(`${url}/${file}`, { method: 'HEAD' })).status, 200, file);
}

async function check(command, sampleSignInStatus) {
  const env = { HOST: '127.0.0.1', PORT: '0', DATABASE_URL: '', WAYBILLS_DATA_DIR: join(folder, 'data') };
  const server = spawn(join(folder, 'node_modules', '.bin', 'waybills'), [command], {
    cwd: folder,
    env: { ...process.env, ...env, WAYBILLS_DEMO_PASSWORD: PASSWORD },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    const [printed] = await Promise.race([once(server.stdout, 'data'), exited]);
    const [url] = /http:\S+/.exec(printed) ?? assert.fail(`waybills ${command} did not start`);
    const signIn = await fetch(`${url}/api/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: 'clerk@demo.test', password: PASSWORD }),
    });
    assert.equal(signIn.status, sampleSignInStatus);
    await checkWebApp(url);
  } finally {
    server.kill();
  }
  assert.deepEqual(await exited, [0, null]);
  console.log(`The installed “waybills ${command}” works.`);
}

const source = process.argv[2] ?? pack();
const { allowScripts } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
writeFileSync(join(folder, 'package.json'), JSON.stringify({ private: true, allowScripts }));
run(`cd "${folder}" && npm install --no-audit --no-fund "${source}"`);
await check('demo', 200);
await check('serve', 401);
