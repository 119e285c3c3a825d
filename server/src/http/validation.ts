import { z } from 'zod';
import type { Routes } from './routes';

/** PostgreSQL can store neither a NUL nor half a surrogate pair. */
function hasBrokenText(value: unknown): boolean {
  if (typeof value === 'string') return /[\0\p{Surrogate}]/u.test(value);
  return typeof value === 'object' && value !== null && Object.values(value).some(hasBrokenText);
}

function explain({ issues }: z.ZodError, part: string): Error {
  const lines = issues.slice(0, 3).map(({ path, message }) => {
    return `${[part, ...path].join('.').slice(0, 100)}: ${message.slice(0, 300)}`;
  });
  return new Error(lines.join('; '));
}

/** Checks requests and replies against their schemas, which are compiled for speed. */
export function validateWithZod(app: Routes): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart = 'request' }) => {
    const compiled = z.compile(schema);
    return (input) => {
      const { data, error } = compiled.safeParse(input);
      if (error) return { error: explain(error, httpPart) };
      return hasBrokenText(data)
        ? { error: new Error(`${httpPart}: Text holds a NUL or half a surrogate pair`) }
        : { value: data };
    };
  });

  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (output) => JSON.stringify(compiled.parse(output));
  });

  // Many clients name JSON on every request, a DELETE without a body included.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null, undefined);
      else void parseJson(request, body, done);
    },
  );
}
