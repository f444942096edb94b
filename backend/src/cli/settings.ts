import { InvalidArgumentError, Option, type Command } from 'commander';
import { readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

import { Mistake } from '../admin/mistake';
import type { DatabaseLocation } from '../db';

/** In the home folder by default, so that every command finds the same data from wherever it is run. */
export function dataFolder(): string {
  return resolve(process.env.WAYBILLS_DATA_DIR || join(homedir(), '.waybills'));
}

/** Where the real data is. The demo has a file of its own. */
export function databaseLocation(): DatabaseLocation {
  const url = process.env.DATABASE_URL;
  if (!url) return { file: join(dataFolder(), 'waybills.db') };
  if (!/^postgres(ql)?:\/\//.test(url)) throw new Mistake('DATABASE_URL must start with postgres://, or be unset.');
  return { url };
}

export type ListenOptions = { port: number; host: string; tlsCert?: string; tlsKey?: string; trustProxy?: string };

export function wholeNumber(max: number): (text: string) => number {
  return (text) => {
    if (!/^\d+$/.test(text) || Number(text) > max) throw new InvalidArgumentError(`Use a number from 0 to ${max}.`);
    return Number(text);
  };
}

export function withListenOptions(command: Command): Command {
  const port = new Option('--port <number>', 'port to listen on; 0 takes a free one').argParser(wholeNumber(65_535));
  return command
    .addOption(port.env('PORT').default(8080))
    .addOption(new Option('--host <address>', 'address to listen on').env('HOST').default('127.0.0.1'))
    .addOption(new Option('--tls-cert <file>', 'PEM certificate chain, for HTTPS').env('WAYBILLS_TLS_CERT'))
    .addOption(new Option('--tls-key <file>', 'PEM private key, for HTTPS').env('WAYBILLS_TLS_KEY'))
    .addOption(
      new Option('--trust-proxy <addresses>', 'proxies whose X-Forwarded-For is believed').env('WAYBILLS_TRUST_PROXY'),
    );
}

export function readCertificate({ tlsCert, tlsKey }: ListenOptions): { cert: Buffer; key: Buffer } | undefined {
  if (!tlsCert && !tlsKey) return undefined;
  if (!tlsCert || !tlsKey) throw new Mistake('HTTPS needs both --tls-cert and --tls-key.');
  return { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) };
}
