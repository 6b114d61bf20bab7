import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_IMAGE_BYTES } from '@ironweek/core/media/schemas';
import { buildFileForm, createApiClient } from '@ironweek/dev/server/api-client';
import { expectError } from '@ironweek/test/server/expect-error';
import { createTestImage, uploadTestPhoto } from '@ironweek/test/server/test-photos';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser } from '@ironweek/test/server/test-user';
import { sql } from 'drizzle-orm';
import sharp, { type Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';
import { attachMedia, deleteUnattachedMedia, tryAttachMedia } from './service';
import { media } from './tables';

const server = await createTestServer();
const { database, context } = server;
const [owner, viewer] = await Promise.all([createTestUser(server), createTestUser(server, { role: 'staff' })]);

async function readStoredMetadata(image: Sharp) {
  const { body } = await owner.get<Buffer>(await uploadTestPhoto(owner, image));
  return sharp(body).metadata();
}

describe('POST /media', () => {
  it('applies the orientation and removes the metadata', async () => {
    const image = createTestImage(40, 20)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } });
    const metadata = await readStoredMetadata(image.jpeg());

    expect(metadata).toMatchObject({ format: 'jpeg', width: 20, height: 40 });
    expect([metadata.exif, metadata.icc, metadata.xmp]).toEqual([undefined, undefined, undefined]);
  });

  it.each(['png', 'webp'] as const)('converts a large %s to a JPEG of 2048 px', async (format) => {
    const metadata = await readStoredMetadata(createTestImage(4096, 16).toFormat(format));

    expect(metadata).toMatchObject({ format: 'jpeg', width: 2048, height: 8 });
  });

  it('refuses empty, vector and truncated files', async () => {
    const jpeg = await createTestImage(800, 800).jpeg().toBuffer();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

    for (const content of ['', svg, jpeg.subarray(0, 10), jpeg.subarray(0, jpeg.length / 2)]) {
      expectError(await owner.post('/media', buildFileForm(content)), 'invalid_image');
    }
  });

  it('refuses too many pixels or bytes', async () => {
    const image = await createTestImage(5001, 5000).png({ compressionLevel: 1 }).toBuffer();

    expectError(await owner.post('/media', buildFileForm(image)), 'image_too_large');
    for (const byteCount of [MAX_IMAGE_BYTES + 1, MAX_IMAGE_BYTES * 2]) {
      expectError(await owner.post('/media', buildFileForm(Buffer.alloc(byteCount))), 'payload_too_large');
    }
  });

  it.each([
    ['application/json', '{}', 'unsupported_media_type'],
    ['multipart/form-data', 'no boundary', 'invalid_request'],
    ['multipart/form-data; boundary=b', '--b--\r\n', 'invalid_request'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
      'invalid_request',
    ],
  ] as const)('refuses %s with the body %j', async (contentType, body, expectedCode) => {
    const headers = { authorization: `Bearer ${owner.accessToken}`, 'content-type': contentType };
    const response = await fetch(`${server.url}/media`, { method: 'POST', headers, body });

    expectError({ status: response.status, body: await response.json() }, expectedCode);
  });
});

describe('GET /media/:id', () => {
  it('serves unattached and plate photos to their owner only, uncached', async () => {
    const [unattachedUrl, plateUrl] = [await uploadTestPhoto(owner), await uploadTestPhoto(owner)];
    await attachMedia(database, owner.id, plateUrl, { purpose: 'plate' });

    for (const url of [unattachedUrl, plateUrl]) {
      const { status, headers } = await owner.get(url);
      expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
      expectError(await viewer.get(url), 'not_found');
      expectError(await server.get(url), 'unauthorized');
    }
  });

  it('serves an avatar to other users until it is removed, also when they revalidate a copy', async () => {
    const avatarUrl = await uploadTestPhoto(owner);
    await owner.patch('/me', { avatarUrl });
    expect((await owner.patch('/me', { avatarUrl })).body).toMatchObject({ avatarUrl });
    const headers = { 'if-none-match': (await viewer.get(avatarUrl)).headers.get('etag')! };
    const cachingViewer = createApiClient(server.url, { accessToken: viewer.accessToken, headers });
    expect((await cachingViewer.get(avatarUrl)).status).toBe(304);

    await owner.patch('/me', { avatarUrl: null });
    expectError(await cachingViewer.get(avatarUrl), 'not_found');
  });

  it('hides the avatar of a deleted account at once', async () => {
    const user = await createTestUser(server);
    const avatarUrl = await uploadTestPhoto(user);
    await user.patch('/me', { avatarUrl });
    await user.delete('/me', { confirmation: 'DELETE' });

    expectError(await viewer.get(avatarUrl), 'not_found');
  });

  it('answers not_found when the file is missing', async () => {
    const url = await uploadTestPhoto(viewer);
    await rm(join(context.config.MEDIA_DIRECTORY, viewer.id), { recursive: true });

    expectError(await viewer.get(url), 'not_found');
  });
});

describe('attaching', () => {
  it('refuses an avatarUrl that is foreign, external or a plate photo, and keeps the avatar', async () => {
    const [currentUrl, plateUrl] = [await uploadTestPhoto(owner), await uploadTestPhoto(owner)];
    await owner.patch('/me', { avatarUrl: currentUrl });
    await attachMedia(database, owner.id, plateUrl, { purpose: 'plate' });

    for (const avatarUrl of [await uploadTestPhoto(viewer), plateUrl, `https://example.com${currentUrl}`, '/media/x']) {
      expectError(await owner.patch('/me', { avatarUrl }), 'invalid_media_url');
    }
    expect((await viewer.get(currentUrl)).status).toBe(200);
  });

  it('binds a photo to one post', async () => {
    const url = await uploadTestPhoto(owner);
    const target = { purpose: 'post', postId: randomUUID() } as const;
    await attachMedia(database, owner.id, url, target);

    expect(await tryAttachMedia(database, owner.id, url, target)).toBe(true);
    expect(await tryAttachMedia(database, owner.id, url, { ...target, postId: randomUUID() })).toBe(false);
  });
});

describe('deleteUnattachedMedia', () => {
  it('removes photos that were unattached for 24 hours', async () => {
    const user = await createTestUser(server);
    const [unusedUrl, replacedUrl, avatarUrl] = await Promise.all([
      uploadTestPhoto(user),
      uploadTestPhoto(user),
      uploadTestPhoto(user),
    ]);
    await user.patch('/me', { avatarUrl: replacedUrl });
    await user.patch('/me', { avatarUrl });
    await database.update(media).set({ unattachedSince: sql`${media.unattachedSince} - interval '25 hours'` });
    const recentUrl = await uploadTestPhoto(user);
    await deleteUnattachedMedia(context);

    const responses = await Promise.all([unusedUrl, replacedUrl, avatarUrl, recentUrl].map((url) => user.get(url)));
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 200, 200]);
    expect(await readdir(join(context.config.MEDIA_DIRECTORY, user.id))).toHaveLength(2);
  });
});
