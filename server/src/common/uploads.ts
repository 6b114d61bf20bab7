import type { FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

/** Spread into the schema of a route that calls `readUploadedFile`, to document its body. */
export const fileUploadSchema = { consumes: ['multipart/form-data'] };

/** Reads the multipart field `file`. A declared length above `maxBytes` is refused before the body is read. */
export async function readUploadedFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  if (!request.isMultipart()) throw new ApiError('unsupported_media_type', 'content-type must be multipart/form-data');
  const sizeError = new ApiError('payload_too_large', `file must be at most ${maxBytes} bytes`);
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) throw sizeError;
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 } });
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw sizeError;
  }
  throw new ApiError('invalid_request', 'the body must be well-formed multipart data with a file in the field "file"');
}
