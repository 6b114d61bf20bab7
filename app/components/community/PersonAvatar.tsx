import type { Person } from '@ironweek/core/community/people';
import { useMediaSource } from '../../hooks/use-media-source';
import { Avatar } from '../common/Avatar';

export function PersonAvatar({ person, size }: { person: Omit<Person, 'id'>; size?: number }) {
  // The key keeps a recycled list row from showing the previous person's photo.
  return (
    <Avatar key={person.avatarUrl} name={person.displayName} source={useMediaSource(person.avatarUrl)} size={size} />
  );
}
