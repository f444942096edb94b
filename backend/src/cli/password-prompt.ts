import { createInterface } from 'node:readline/promises';
import { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';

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

/** Typed twice at a terminal, or piped in. Never an argument, which shell history and `ps` would show. */
export async function askPassword(email: string): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).split(/\r?\n/, 1).join('');

  const password = await askUnseen(`Password for ${email}: `);
  if (password !== (await askUnseen('The same again: '))) throw new Mistake('The two passwords differ.');
  return password;
}
