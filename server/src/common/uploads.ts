import type { FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

/** Spread into the schema of a route that calls `readUploadedFile`, to document its body. */
export const fileUploadSchema = { consumes: ['multipart/form-data'] };

export interface Upload {
  content: Buffer;
  /** The text fields that precede the file. */
  fields: Record<string, unknown>;
}

/** Reads the multipart field `file`. A declared length above `maxBytes` is refused before the body is read. */
export async function readUpload(request: FastifyRequest, maxBytes: number, maxFieldBytes = 1024): Promise<Upload> {
  if (!request.isMultipart()) throw new ApiError('unsupported_media_type', 'content-type must be multipart/form-data');
  const sizeError = new ApiError('payload_too_large', `file must be at most ${maxBytes} bytes`);
  if (Number(request.headers['content-length']) > maxBytes + maxFieldBytes + MULTIPART_OVERHEAD_BYTES) throw sizeError;
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: maxFieldBytes } });
    if (part?.fieldname === 'file') {
      const content = await part.toBuffer();
      const textParts = Object.values(part.fields)
        .flat()
        .filter((field) => field?.type === 'field');
      return { content, fields: Object.fromEntries(textParts.map(({ fieldname, value }) => [fieldname, value])) };
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw sizeError;
  }
  throw new ApiError('invalid_request', 'the body must be well-formed multipart data with a file in the field "file"');
}

export async function readUploadedFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  return (await readUpload(request, maxBytes)).content;
}
