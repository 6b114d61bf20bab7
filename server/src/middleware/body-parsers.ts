import multipart from '@fastify/multipart';
import { ApiError } from '../common/api-error';
import type { ApiServer } from '../server-module';

export async function registerBodyParsers(app: ApiServer): Promise<void> {
  // Many HTTP clients declare JSON or a form on every request, including a PUT or DELETE without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  app.addContentTypeParser('*', ({ headers }, _payload, done) => {
    const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
    done(
      hasBody
        ? new ApiError(
            'unsupported_media_type',
            'content-type must be application/json, or multipart/form-data for a file',
          )
        : null,
    );
  });
  await app.register(multipart);
}
