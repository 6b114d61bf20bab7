import { reactionKindSchema, type Post, type PostComment } from '@ironweek/core/community/posts';
import type { MediaUploadResponse } from '@ironweek/core/media/schemas';
import { comments, follows, posts, privacySettings, reactions } from '@ironweek/server/modules/community/tables';
import { notifications } from '@ironweek/server/modules/notifications/tables';
import { personalRecords } from '@ironweek/server/modules/progress/tables';
import { sessionSummaries } from '@ironweek/server/modules/sessions/tables';
import { and, desc, eq, exists, isNotNull, notExists } from 'drizzle-orm';
import { buildFileForm } from '../server/api-client';
import { drawBarbellPhoto } from './barbell-photo';
import { demoPosts, type DemoPost } from './community-posts';
import type { DemoContext, DemoDataLoader, DemoUser } from './demo-context';

/** The trainee does not follow these, which leaves people to find. */
const UNFOLLOWED_MAILBOXES = ['kenji', 'hannah', 'amara'];
const REACTION_PROBABILITIES = { strong: 0.75, fire: 0.4, heart: 0.25 };

function listMembers({ trainee, coach, lifters }: DemoContext): DemoUser[] {
  return [trainee, coach, ...lifters];
}

function getMember(context: DemoContext, mailbox: string): DemoUser {
  const member = listMembers(context).find(({ email }) => email.startsWith(`${mailbox}@`));
  if (!member) throw new Error(`no demo account has the mailbox ${mailbox}`);
  return member;
}

function getPastTimestamp(ageMin: number): string {
  return new Date(Date.now() - ageMin * 60_000).toISOString();
}

async function connectMembers(context: DemoContext): Promise<void> {
  const { database, trainee } = context;
  const members = listMembers(context);
  const unfollowed = UNFOLLOWED_MAILBOXES.map((mailbox) => getMember(context, mailbox));
  const withPrivateRecords = [trainee, getMember(context, 'marcus')];
  const sharedItems = { showStreak: true, showAchievements: true, showWorkouts: true };
  await database
    .insert(privacySettings)
    .values(
      members.map((member) => ({ userId: member.id, ...sharedItems, showPRs: !withPrivateRecords.includes(member) })),
    );
  await database
    .insert(follows)
    .values(
      members.flatMap((follower) =>
        members
          .filter((followee) => followee !== follower && !(follower === trainee && unfollowed.includes(followee)))
          .map((followee) => ({ followerId: follower.id, followeeId: followee.id })),
      ),
    );
}

async function buildAttachment({ database }: DemoContext, author: DemoUser, attachment: DemoPost['attachment']) {
  if (!attachment) return {};
  if (attachment === 'photo') {
    const { body } = await author.post<MediaUploadResponse>('/media', buildFileForm(await drawBarbellPhoto()));
    return { photoUrl: body.url };
  }
  const isHeavier = and(eq(personalRecords.kind, 'max_weight'), isNotNull(personalRecords.previousValue));
  const records = database
    .select()
    .from(personalRecords)
    .where(and(eq(personalRecords.sessionId, sessionSummaries.id), attachment === 'record' ? isHeavier : undefined));
  const [session] = await database
    .select()
    .from(sessionSummaries)
    .where(eq(sessionSummaries.userId, author.id))
    .orderBy(desc((attachment === 'record' ? exists : notExists)(records)), desc(sessionSummaries.startedAt))
    .limit(1);
  return { sessionId: session?.id };
}

async function publishDemoPost(context: DemoContext, demoPost: DemoPost): Promise<void> {
  const { database, random, trainee } = context;
  const { text, ageMin, attachment } = demoPost;
  const author = getMember(context, demoPost.author);
  const request = { text, ...(await buildAttachment(context, author, attachment)) };
  const { id: postId } = (await author.post<Post>('/posts', request)).body;
  await database
    .update(posts)
    .set({ createdAt: getPastTimestamp(ageMin) })
    .where(eq(posts.id, postId));

  const reactionRows = listMembers(context)
    .filter((member) => member !== author)
    .flatMap(({ id }) => reactionKindSchema.options.map((kind) => ({ postId, kind, userId: id })))
    .filter(({ kind }) => random.drawBoolean(REACTION_PROBABILITIES[kind]));
  await database.insert(reactions).values(reactionRows);
  const commentRows = (demoPost.comments ?? []).map(([mailbox, commentText], index) => ({
    postId,
    authorId: getMember(context, mailbox).id,
    text: commentText,
    createdAt: getPastTimestamp(ageMin / (index + 2)),
  }));
  const storedComments = commentRows.length > 0 ? await database.insert(comments).values(commentRows).returning() : [];
  if (author !== trainee) return;

  const events: Omit<typeof notifications.$inferInsert, 'recipientId'>[] = [
    ...storedComments.map(({ id, authorId, createdAt }) => ({
      type: 'comment' as const,
      actorId: authorId,
      postId,
      commentId: id,
      createdAt,
    })),
    ...reactionRows.slice(-4).map(({ userId }, index) => ({
      type: 'reaction' as const,
      actorId: userId,
      postId,
      createdAt: getPastTimestamp(ageMin - 40 * (index + 1)),
      isRead: true,
    })),
    { type: 'follow', actorId: getMember(context, 'kenji').id, createdAt: getPastTimestamp(50) },
  ];
  await database
    .insert(notifications)
    .values(events.map((event) => ({ ...event, recipientId: trainee.id })))
    .onConflictDoNothing();
}

/** Leaves an auto-hidden post and a reported comment in the queue, and one dismissal in the history. */
async function createReports(context: DemoContext): Promise<void> {
  const { moderator, lifters } = context;
  const [spammer, author, commenter] = [
    getMember(context, 'kenji'),
    getMember(context, 'hannah'),
    getMember(context, 'marcus'),
  ];
  const { body: spamPost } = await spammer.post<Post>('/posts', {
    text: 'Add 40 kg to your bench in 10 days with my secret powder. Message me for a discount code!',
  });
  for (const [index, reporter] of lifters.slice(0, 3).entries()) {
    const note = index === 0 ? 'This is not like him. Account taken over?' : undefined;
    await reporter.post('/reports', { targetType: 'post', targetId: spamPost.id, reason: 'spam', note });
  }

  const { body: post } = await author.post<Post>('/posts', { text: 'First full push-up from the floor!' });
  const { body: comment } = await commenter.post<PostComment>(`/posts/${post.id}/comments`, {
    text: "One? That's not worth a post.",
  });
  await author.post('/reports', { targetType: 'comment', targetId: comment.id, reason: 'abuse' });
  const profileTarget = { targetType: 'user', targetId: commenter.id };
  await author.post('/reports', { ...profileTarget, reason: 'other' });
  await moderator.post('/moderation/actions', { ...profileTarget, action: 'dismiss' });
}

export const loadCommunityDemoData: DemoDataLoader = async (context) => {
  await connectMembers(context);
  for (const demoPost of demoPosts) await publishDemoPost(context, demoPost);
  await createReports(context);
};
