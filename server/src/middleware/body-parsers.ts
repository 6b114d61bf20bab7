import multipart from '@fastify/multipart';
import type { ApiServer } from '../server-module';

export async function registerBodyParsers(app: ApiServer): Promise<void> {
  // Many HTTP clients declare JSON on every request, including a PUT or DELETE without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  await app.register(multipart);
}
