import { statSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { fileForTest } from '../../testing/each-test';
import { checkpointer } from './checkpoints';
import { connect, JOURNAL_PAGES } from './connection';

const PAGE_BYTES = 4_096;
const JOURNAL_BYTES = JOURNAL_PAGES * PAGE_BYTES;

test('the journal is used again once it is long, and a long reader only puts that off', () => {
  const file = fileForTest();
  const [writer, reader] = [connect(file, 0), connect(file, 0)];
  onTestFinished(() => [writer, reader].forEach(({ close }) => close()));
  const afterCommit = checkpointer(writer);
  writer.run('create table filler (bytes blob)');
  const writeJournals = (count) => {
    for (let tenth = 0; tenth < count * 10; tenth++) {
      writer.run('insert into filler values (zeroblob(?))', [JOURNAL_BYTES / 10]);
      afterCommit();
    }
    return statSync(`${file}-wal`).size / JOURNAL_BYTES;
  };

  reader.run('begin');
  reader.run('select count(*) from filler');
  expect(writeJournals(1.5)).toBeGreaterThan(1.5);
  reader.run('commit');
  expect(writeJournals(3)).toBeLessThan(2.5);
});
