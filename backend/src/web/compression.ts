import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

/** One waybill fits in a few packets as it is. Lists are worth the work. */
const SMALLEST_COMPRESSED = 4_096;

/** Compresses the large replies of the routes that are added after this. */
export async function compressReplies(scope: FastifyInstance): Promise<void> {
  await scope.register(compress, {
    threshold: SMALLEST_COMPRESSED,
    encodings: ['br', 'gzip'],
    globalDecompression: false,
  });
}
