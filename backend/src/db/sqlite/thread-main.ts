import { workerData } from 'node:worker_threads';

import { checkpointer } from './checkpoints';
import { connect } from './connection';
import { serveReads } from './readers';
import { serveReplays } from './replay';
import type { ThreadData } from './threads';

const BUSY_MS = 100;

const { role, file, port } = workerData as ThreadData;
const connection = connect(file, BUSY_MS);
port.on('close', connection.close);
if (role === 'reader') {
  serveReads(port, connection);
} else {
  serveReplays(port, connection);
  port.on('message', checkpointer(connection));
}
