import { z } from 'zod';

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 25_000_000;

/** `url` is a path on the API, and fetching it needs the access token. */
export const mediaUploadResponseSchema = z.object({ url: z.string() });
export type MediaUploadResponse = z.infer<typeof mediaUploadResponseSchema>;
