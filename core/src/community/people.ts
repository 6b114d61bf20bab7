import { z } from 'zod';
import { createTextSchema } from '../common/field-schemas';
import { pageQuerySchema } from '../common/pagination';

export const MAX_PEOPLE_QUERY_LENGTH = 100;

/** All that identifies one user to another. */
export const personSchema = z.object({ id: z.string(), displayName: z.string(), avatarUrl: z.string().nullable() });
export type Person = z.infer<typeof personSchema>;

/** `isFollowing`: the caller follows this user. `isFollower`: this user follows the caller. */
export const listedPersonSchema = personSchema.extend({ isFollowing: z.boolean(), isFollower: z.boolean() });
export type ListedPerson = z.infer<typeof listedPersonSchema>;

export const peopleSearchSchema = pageQuerySchema.extend({
  query: createTextSchema(0, MAX_PEOPLE_QUERY_LENGTH).default(''),
});
export type PeopleSearch = z.infer<typeof peopleSearchSchema>;

export const FOLLOW_LISTS = ['followers', 'following'] as const;
export type FollowList = (typeof FOLLOW_LISTS)[number];
