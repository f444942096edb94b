import { invalid, problemsOf, Refused } from '@waybills/domain';
import type { FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type * as z from 'zod';

const leftToJudge = new WeakSet<z.ZodType>();

/**
 * Documents a body without checking it at the door. The domain's judge checks it later, so that "locked" or "changed
 * by someone else" is answered before any complaint about a field.
 */
export function judgedLater(schema: z.ZodType): z.ZodType<unknown> {
  const copy = schema.clone();
  leftToJudge.add(copy);
  return copy;
}

export function checkWithZod(api: FastifyInstance): void {
  api.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (value) => {
    if (leftToJudge.has(schema)) return { value };
    const { data, error } = schema.safeParse(value);
    if (error) return { error: new Refused(invalid(problemsOf(error))) };
    // Once headers have been replaced, Fastify copies them all at each look.
    return httpPart === 'headers' ? true : { value: data };
  });
  api.setSerializerCompiler(serializerCompiler);

  // Many clients name JSON as the type of every POST, also of one that has no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
}

/** One field of a body that is not judged yet, for the access check that comes first. */
export function peek<Value>(body: unknown, name: string, field: z.ZodType<Value>): Value | undefined {
  return field.safeParse((body as Record<string, unknown> | null | undefined)?.[name]).data;
}
