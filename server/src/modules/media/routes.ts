import { MAX_IMAGE_BYTES, mediaUploadResponseSchema } from '@ironweek/core/media/schemas';
import { idParamsSchema } from '../../common/route-schemas';
import { fileUploadSchema, readUploadedFile } from '../../common/uploads';
import type { ServerModule } from '../../server-module';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import { normalizeImage } from './normalize-image';
import { deleteUnattachedMedia, readMedia, storeMedia } from './service';

const UPLOAD_LIMIT: RateLimit = { name: 'media-upload', maxAttempts: 60, windowSec: 3600 };

export const mediaModule: ServerModule = {
  jobs: [{ name: 'delete-unattached-media', schedule: '30 * * * *', run: deleteUnattachedMedia }],

  registerRoutes(app, context) {
    app.post(
      '/media',
      { schema: { summary: 'Upload a photo', ...fileUploadSchema, response: { 200: mediaUploadResponseSchema } } },
      async (request) => {
        await consumeRateLimit(context, UPLOAD_LIMIT, request.user.id);
        const image = await normalizeImage(await readUploadedFile(request, MAX_IMAGE_BYTES));
        return { url: await storeMedia(context, request.user.id, image) };
      },
    );

    app.get(
      '/media/:id',
      { schema: { summary: 'Get a photo', produces: ['image/jpeg'], params: idParamsSchema } },
      async (request, reply) => {
        const { content, isCacheable } = await readMedia(context, request.user, request.params.id);
        const etag = `"${request.params.id}"`;
        // `no-cache` makes a client revalidate its copy, which repeats the access check.
        if (isCacheable) void reply.headers({ 'cache-control': 'private, no-cache', etag });
        return request.headers['if-none-match'] === etag
          ? reply.code(304).send()
          : reply.type('image/jpeg').send(content);
      },
    );
  },
};
