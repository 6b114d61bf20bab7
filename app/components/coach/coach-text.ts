import type { Person } from '@ironweek/core/community/people';

export function getFirstName({ displayName }: Pick<Person, 'displayName'>): string {
  const [firstWord = ''] = displayName.split(/\s+/);
  // A title or an initial, such as "Dr." or "J", does not name the person.
  return firstWord.length > 1 && !firstWord.endsWith('.') ? firstWord : displayName;
}
