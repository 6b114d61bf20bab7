import { v5 as createNameBasedUuid } from 'uuid';

const NAMESPACE = '6f1d3c52-8b0e-4a57-9c34-2e7a5d90b1f8';

/** Returns the same id for the same `key` in every import of one user, and another id for every other user. */
export function deriveImportedId(userId: string, type: 'session' | 'customExercise', key: string): string {
  return createNameBasedUuid(Buffer.from(`${userId}\n${type}\n${key}`), NAMESPACE);
}
