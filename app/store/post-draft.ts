import { z } from 'zod';
import { hasErrorCode } from '../services/api/api-error';
import { uploadPhoto } from '../services/api/media';
import { createPost } from '../services/api/posts';
import { generateId } from './entities';
import { createPersistedStore } from './persisted-store';
import { getSessionSummaries } from './sessions';
import { syncNow } from './sync-status';

/** An edit this soon after an attempt corrects that post. A later one starts a new post. */
const CORRECTION_WINDOW_MS = 10 * 60_000;

const draftSchema = z.object({
  text: z.string(),
  photo: z.object({ uri: z.string(), fileName: z.string(), mimeType: z.string() }).nullable(),
  sessionId: z.string().nullable(),
  /** Both are set by an attempt to publish and reused by a retry, which therefore posts once. */
  postId: z.string().nullable(),
  photoUrl: z.string().nullable(),
  attemptedAtMs: z.number().default(0),
});
type PostDraft = z.infer<typeof draftSchema>;

const EMPTY_DRAFT: PostDraft = {
  text: '',
  photo: null,
  sessionId: null,
  postId: null,
  photoUrl: null,
  attemptedAtMs: 0,
};

export const usePostDraft = createPersistedStore({
  name: 'postDraft',
  scope: 'account',
  schema: draftSchema,
  initialState: EMPTY_DRAFT,
});

/** A new post uploads the photo again, because the server ties an upload to one post id. */
export function editPostDraft(changes: Partial<Pick<PostDraft, 'text' | 'photo' | 'sessionId'>>): void {
  const { postId, photoUrl, attemptedAtMs } = usePostDraft.getState();
  const isCorrection = Date.now() - attemptedAtMs < CORRECTION_WINDOW_MS;
  usePostDraft.setState({
    ...changes,
    postId: isCorrection ? postId : null,
    photoUrl: isCorrection && !('photo' in changes) ? photoUrl : null,
  });
}

export function clearPostDraft(): void {
  usePostDraft.setState(EMPTY_DRAFT);
}

/** Clears the draft once the post exists. After a rejection, the draft is intact. */
export async function publishPostDraft(): Promise<void> {
  const draft = usePostDraft.getState();
  const postId = draft.postId ?? generateId();
  const photoUrl = draft.photoUrl ?? (draft.photo && (await uploadPhoto(draft.photo)));
  usePostDraft.setState({ postId, photoUrl, attemptedAtMs: Date.now() });
  const session = getSessionSummaries().find(({ id }) => id === draft.sessionId);
  // A workout that was just finished may still be in the queue.
  if (session) await syncNow();
  try {
    await createPost({ id: postId, text: draft.text.trim(), photoUrl, sessionId: session?.id ?? null });
  } catch (error) {
    // The server deletes an unattached upload after a day.
    if (hasErrorCode(error, 'invalid_media_url')) usePostDraft.setState({ photoUrl: null });
    if (hasErrorCode(error, 'account_suspended')) void syncNow();
    throw error;
  }
  clearPostDraft();
}
