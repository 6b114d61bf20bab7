import type { InviteCode } from '@ironweek/core/coach/invite-codes';
import { COACH_SCOPES, type CoachLink, type CoachScope } from '@ironweek/core/coach/links';
import type { Routine } from '@ironweek/core/routines/schemas';
import type { ApiClient } from '@ironweek/dev/server/api-client';

type Account = ApiClient & { id: string };

/** Enrolls `coach`, and returns a new code. */
export async function issueInviteCode(coach: ApiClient): Promise<string> {
  await coach.post('/coach/enrollment', {});
  return (await coach.post<InviteCode>('/coach/invite-codes', {})).body.code;
}

export async function enterNewCode(trainee: ApiClient, coach: ApiClient) {
  return trainee.post<CoachLink>('/coach/link', { code: await issueInviteCode(coach) });
}

export function sendConsent(trainee: ApiClient, coach: Account, scopes: CoachScope[] = COACH_SCOPES) {
  return trainee.put<CoachLink>('/coach/link/scopes', { coachId: coach.id, scopes });
}

export async function connectCoach(trainee: ApiClient, coach: Account, scopes?: CoachScope[]): Promise<void> {
  await enterNewCode(trainee, coach);
  const { status } = await sendConsent(trainee, coach, scopes);
  if (status !== 200) throw new Error(`the consent answered ${status}`);
}

export async function getCoachLink(trainee: ApiClient): Promise<CoachLink> {
  return (await trainee.get<CoachLink>('/coach/link')).body;
}

export function sendAssignment(coach: ApiClient, trainee: Account, routineId: string) {
  return coach.post<Routine>(`/coach/clients/${trainee.id}/routines`, { routineId });
}
