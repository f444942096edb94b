import { JOURNAL_PAGES, type Connection } from './connection';

type Checkpoint = { log: number };

/**
 * Takes over SQLite's checkpoints, and is called after each commit. SQLite's own never wait for a reader, so the
 * journal would grow for as long as the reading threads' queries overlap.
 */
export function checkpointer(connection: Connection): () => void {
  const checkpoint = (mode: string): Checkpoint => connection.run(`pragma wal_checkpoint(${mode})`)[0] as Checkpoint;
  connection.run('pragma wal_autocheckpoint = 0');
  let triedAt = 0;
  return () => {
    try {
      const { log } = checkpoint('noop');
      if (log < triedAt) triedAt = 0;
      if (log < triedAt + JOURNAL_PAGES) return;
      // A long reader, such as a backup, outlasts the wait. Writes then go on for a while before the next try.
      triedAt = log;
      checkpoint('restart');
    } catch {
      // As with SQLite's own: the journal still holds every commit, and a full disk is reported by the next write.
    }
  };
}
