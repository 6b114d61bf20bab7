import { z } from 'zod';
import { createTextSchema, uuidSchema } from '../common/field-schemas';
import { personSchema } from './people';
import { sharedRecordSchema, sharedWorkoutSchema } from './shared-training';

export const MAX_POST_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 500;

export const reactionKindSchema = z.enum(['strong', 'fire', 'heart']);
export type ReactionKind = z.infer<typeof reactionKindSchema>;

/** A repeated request with the same `id` returns the first result. */
const clientIdSchema = uuidSchema.optional();

export const postRequestSchema = z
  .object({
    id: clientIdSchema,
    text: createTextSchema(0, MAX_POST_LENGTH).default(''),
    photoUrl: createTextSchema(1, 300).nullish(),
    sessionId: uuidSchema.nullish(),
  })
  .refine(({ text, photoUrl, sessionId }) => text || photoUrl || sessionId, {
    path: ['text'],
    message: 'text must not be empty without a photoUrl or sessionId',
  });
export type PostRequest = z.infer<typeof postRequestSchema>;

export const commentRequestSchema = z.object({ id: clientIdSchema, text: createTextSchema(1, MAX_COMMENT_LENGTH) });
export type CommentRequest = z.infer<typeof commentRequestSchema>;

export const commentSchema = z.object({
  id: z.string(),
  postId: z.string(),
  author: personSchema,
  text: z.string(),
  createdAt: z.string(),
});
export type PostComment = z.infer<typeof commentSchema>;

export const postSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  author: personSchema,
  text: z.string(),
  photoUrl: z.string().nullable(),
  sessionId: z.string().nullable(),
  createdAt: z.string(),
  /** Only its author receives a hidden post. */
  hidden: z.boolean(),
  workout: sharedWorkoutSchema.nullable(),
  /** The best record of each exercise in the workout, most notable first. */
  records: z.array(sharedRecordSchema),
  /** Kinds without a reaction are absent. */
  reactions: z.array(z.object({ kind: reactionKindSchema, count: z.number(), isOwn: z.boolean() })),
  commentCount: z.number(),
  latestComment: commentSchema.pick({ author: true, text: true }).nullable(),
});
export type Post = z.infer<typeof postSchema>;

/** Allows one blank line in a row, so that 500 characters cannot fill many screens with nothing. */
export function collapseBlankLines(text: string): string {
  return text.replace(/\n\s*\n/g, '\n\n');
}

/** Returns `post` with the caller's reaction of `kind` added or removed. */
export function applyReaction(post: Post, kind: ReactionKind, isOwn: boolean): Post {
  const current = post.reactions.find((reaction) => reaction.kind === kind) ?? { kind, count: 0, isOwn: false };
  const count = current.count + Number(isOwn) - Number(current.isOwn);
  const otherReactions = post.reactions.filter((reaction) => reaction !== current);
  return { ...post, reactions: count > 0 ? [...otherReactions, { kind, count, isOwn }] : otherReactions };
}
