import { randomUUID } from 'node:crypto';
import type { Post, PostComment, PostRequest } from '@ironweek/core/community/posts';
import { addDays, getDeviceDate } from '@ironweek/core/dates/local-date';
import type { Report, ReportTarget } from '@ironweek/core/moderation/schemas';
import type { Session } from '@ironweek/core/sessions/schemas';
import type { ApiClient } from '@ironweek/dev/server/api-client';
import { buildSessionOn, buildSet } from '../fixtures/training-history';
import { listAllItems } from './list-all-items';

export async function publishPost(author: ApiClient, request: Partial<PostRequest> = {}): Promise<Post> {
  return (await author.post<Post>('/posts', { text: 'Leg day', ...request })).body;
}

export async function publishComment(author: ApiClient, postId: string, text = 'Nice lift'): Promise<PostComment> {
  return (await author.post<PostComment>(`/posts/${postId}/comments`, { text })).body;
}

export function sendReport(reporter: ApiClient, targetType: ReportTarget['targetType'], targetId: string) {
  return reporter.post<Report>('/reports', { targetType, targetId, reason: 'spam' });
}

/** Saves a session of two days ago with 2 x 5 bench presses at `weightKg`, and returns its id. */
export async function saveBenchSession(user: ApiClient, weightKg: number, overrides: Partial<Session> = {}) {
  const sets = [buildSet(weightKg, 5), buildSet(weightKg, 5)];
  const session = buildSessionOn(addDays(getDeviceDate(new Date()), -2), sets, { id: randomUUID(), ...overrides });
  await user.put(`/sessions/${session.id}`, session);
  return session.id;
}

export async function listIds(client: ApiClient, path: string, limit?: number): Promise<string[]> {
  return (await listAllItems<{ id: string }>(client, path, limit)).map(({ id }) => id);
}
