import { createInterface } from 'node:readline/promises';
import { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';

import * as z from 'zod';

import { checked, passwordField } from '../admin/inputs';
import { Mistake } from '../admin/mistake';

async function askUnseen(question: string): Promise<string> {
  const noEcho = new Writable({ write: (_chunk, _encoding, done) => done() });
  const terminal = createInterface({ input: process.stdin, output: noEcho, terminal: true });
  terminal.on('SIGINT', () => process.exit(130));
  process.stderr.write(question);
  const answer = await terminal.question('');
  terminal.close();
  process.stderr.write('\n');
  return answer;
}

async function askTwice(email: string): Promise<string> {
  const password = await askUnseen(`Password for ${email}: `);
  if (password !== (await askUnseen('The same again: '))) throw new Mistake('The two passwords differ.');
  return password;
}

/** Typed at a terminal, or piped in. Never an argument, which shell history and `ps` would show. */
export async function askPassword(email: string): Promise<string> {
  const [password] = process.stdin.isTTY ? [await askTwice(email)] : (await text(process.stdin)).split(/\r?\n/);
  return checked(z.object({ password: passwordField }), { password }).password;
}
