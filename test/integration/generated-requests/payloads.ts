import fc from 'fast-check';
import { STRONG_CSV_ROWS } from '../../server/populate-database';
import { createTestImage } from '../../server/test-photos';
import { buildDamageArbitrary, corruptionArbitrary, invalidValueArbitrary, OVERFLOWING_NUMBER } from './invalid-values';

export interface Payload {
  contentType: string;
  content: Buffer;
}

const BOUNDARY = 'part-boundary';
const images = await Promise.all(
  (['jpeg', 'png', 'webp'] as const).map((format) => createTestImage().toFormat(format).toBuffer()),
);

export function encodeJson(value: unknown): Payload {
  const json = JSON.stringify(value ?? null).replaceAll(`"${OVERFLOWING_NUMBER}"`, OVERFLOWING_NUMBER);
  return { contentType: 'application/json', content: Buffer.from(json) };
}

export function formatValue(value: unknown): string {
  return typeof value === 'string' ? value : JSON.stringify(value ?? null);
}

function encodeMultipart(...parts: [disposition: string, content: Buffer][]): Payload {
  const chunks = parts.flatMap(([disposition, content]) => [
    Buffer.from(`--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`),
    content,
    Buffer.from('\r\n'),
  ]);
  const content = Buffer.concat([...chunks, Buffer.from(`--${BOUNDARY}--\r\n`)]);
  return { contentType: `multipart/form-data; boundary=${BOUNDARY}`, content };
}

const FILE_DISPOSITION = 'name="file"; filename="upload"';
const encodeUpload = (file: Buffer) => encodeMultipart([FILE_DISPOSITION, file]);
const encodeCsv = (rows: unknown[][]) => Buffer.from(rows.map((cells) => cells.map(formatValue)).join('\n'));
const fileArbitrary = fc.oneof(fc.constantFrom(...images), fc.constant(encodeCsv(STRONG_CSV_ROWS)));

export const validUploadArbitrary = fileArbitrary.map(encodeUpload);

/** Generates copies of `payload` with damaged content or another content type. */
export function buildMalformedArbitrary(payload: Payload): fc.Arbitrary<Payload> {
  const contentTypes = [
    'text/plain',
    'application/json',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
    ';',
  ];
  return fc.oneof(
    buildDamageArbitrary(payload.content).map((content) => ({ ...payload, content })),
    fc.constantFrom(...contentTypes).map((contentType) => ({ ...payload, contentType })),
    invalidValueArbitrary.map(encodeJson),
  );
}

const partArbitrary = fc.tuple(
  fc.constantFrom(
    FILE_DISPOSITION,
    'name="file"',
    'name="choices"',
    'name="__proto__"',
    'name="other"; filename="\0"',
    '',
  ),
  fc.oneof(
    fileArbitrary,
    invalidValueArbitrary.map((value) => encodeJson(value).content),
  ),
);

export const invalidUploadArbitrary = fc.oneof(
  fileArbitrary.chain(buildDamageArbitrary).map(encodeUpload),
  corruptionArbitrary.map((corruptValue) => encodeUpload(encodeCsv(corruptValue(STRONG_CSV_ROWS, 2)))),
  fc.array(partArbitrary, { maxLength: 3 }).map((parts) => encodeMultipart(...parts)),
  validUploadArbitrary.chain(buildMalformedArbitrary),
);
