import type { Executor } from '../../database/database';
import { REQUIRED_SCOPES, type CoachedResource, type ScopedKind } from '../access/coach-rules';
import { createDenial, requireAccess, type Viewer } from '../access/service';
import { recordScopeUse } from './links';

/** Like `requireAccess`, except that nobody is their own client. */
export async function requireClientAccess(
  executor: Executor,
  coach: Viewer,
  clientId: string,
  kind: CoachedResource['kind'],
): Promise<void> {
  if (clientId === coach.id) throw createDenial(kind, 'forbidden');
  await requireAccess(executor, coach, { kind, ownerId: clientId });
}

/** Requires access to the client's data, and records the view for the client to see. */
export async function authorizeView(
  executor: Executor,
  coach: Viewer,
  clientId: string,
  kind: ScopedKind,
): Promise<void> {
  await requireClientAccess(executor, coach, clientId, kind);
  await recordScopeUse(executor, coach.id, [clientId], REQUIRED_SCOPES[kind]);
}
