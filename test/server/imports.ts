import type { Session } from '@ironweek/core/sessions/schemas';
import type { ImportChoices, ImportReport } from '@ironweek/core/transfer/schemas';
import { type ApiClient, buildFileForm } from '@ironweek/dev/server/api-client';
import { listAllItems } from './list-all-items';

export function postImport(
  client: ApiClient,
  content: string | Uint8Array,
  query = 'weightUnit=kg',
  choices?: Partial<ImportChoices>,
) {
  const form = new FormData();
  if (choices) form.append('choices', JSON.stringify(choices));
  buildFileForm(content).forEach((file, name) => form.append(name, file));
  return client.post<ImportReport>(`/imports?${query}`, form);
}

/** Lists the sessions of `client`, oldest first. */
export async function listSessions(client: ApiClient): Promise<Session[]> {
  return (await listAllItems<Session>(client, '/sessions')).reverse();
}
