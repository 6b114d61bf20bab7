import type { Session } from '@ironweek/core/sessions/schemas';
import type { SessionSummary } from '@ironweek/core/sessions/session-summary';

import { findAccount } from '../services/account/current-account';
import { useEngineSelector } from './account-selector';
import { loadEntity, useLoadedEntity } from './entities';
import type { StorageLoad } from './use-storage-load';

const NO_SUMMARIES: readonly SessionSummary[] = [];

/** Lists every completed session, oldest first. The array keeps its identity until one of them changes. */
export function getSessionSummaries(): readonly SessionSummary[] {
  return findAccount()?.engine.entities.listSessionSummaries() ?? NO_SUMMARIES;
}

export function useSessionSummaries(): readonly SessionSummary[] {
  return useEngineSelector(getSessionSummaries);
}

export function useSessionSummary(sessionId: string): SessionSummary | undefined {
  return useEngineSelector((engine) => engine?.entities.getSessionSummary(sessionId));
}

export function useSession(sessionId: string | null | undefined): StorageLoad & { session: Session | undefined } {
  const { entity, ...load } = useLoadedEntity('session', sessionId);
  return { session: entity, ...load };
}

export function loadSession(sessionId: string): Promise<Session | undefined> {
  return loadEntity('session', sessionId);
}
