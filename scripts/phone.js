import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

import { root, toolEnv } from './shell.js';

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
const host = process.env.HOST ?? lanAddress;
if (!host) {
  console.error('This computer is on no local network. Join the Wi-Fi that the phone uses, or set HOST.');
  process.exit(1);
}
const port = process.env.PORT ?? '8080';
const serverUrl = `http://${host === '0.0.0.0' ? lanAddress : host}:${port}`;

const server = spawn(process.execPath, ['bin/waybills.js', 'demo'], {
  cwd: root,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, HOST: process.env.HOST ?? '0.0.0.0', PORT: port },
});
const expo = spawn(process.execPath, [join(root, 'node_modules/expo/bin/cli'), 'start', ...process.argv.slice(2)], {
  cwd: join(root, 'frontend'),
  stdio: 'inherit',
  env: { ...toolEnv, EXPO_PUBLIC_API_URL: serverUrl },
});
console.log(`A phone on this network reaches the demo server at ${serverUrl}`);

function stop(code) {
  process.exitCode ??= typeof code === 'number' ? code : 0;
  server.kill();
  expo.kill();
}
server.on('exit', stop);
expo.on('exit', stop);
process.on('SIGINT', stop).on('SIGTERM', stop);
