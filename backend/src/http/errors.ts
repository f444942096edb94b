import { invalid, LIMITS, REFUSAL_STATUS, Refused, type Refusal } from '@waybills/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isUnavailable } from '../db';

const TOO_LARGE: Refusal = {
  code: 'too_large',
  message: `Too large: the limit is ${LIMITS.requestBytes / 2 ** 20} MB a request.`,
};

/** Fastify's own 4xx errors are about a request that could not be read at all. */
function refusalOf(error: FastifyError): Refusal | null {
  if (error instanceof Refused) return error.refusal;
  if (error.statusCode === 413) return TOO_LARGE;
  if (!error.statusCode || error.statusCode >= 500) return null;
  return /URL|PARAM/.test(error.code)
    ? invalid({ url: 'Not a valid address' })
    : invalid({ body: 'Must be well-formed JSON, sent as application/json' });
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalOf(error);
  if (refusal) return void reply.code(REFUSAL_STATUS[refusal.code]).send(refusal);

  // Only the stack is logged: a database error's other fields quote the row, and a query string can hold a name.
  request.log.error({ route: request.routeOptions.url, code: error.code, stack: error.stack }, 'request failed');
  if (isUnavailable(error)) {
    reply.code(503).header('retry-after', 5).send({ code: 'unavailable', message: 'The server is busy. Try again.' });
  } else {
    reply.code(500).send({ code: 'internal', message: 'The server failed. Try again.' });
  }
}
