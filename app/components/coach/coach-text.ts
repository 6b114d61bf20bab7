import type { Person } from '@ironweek/core/community/people';
import { shortenName } from '../../locales/name-format';

const MAX_FIRST_NAME_LENGTH = 22;

export function getFirstName({ displayName }: Pick<Person, 'displayName'>): string {
  const [firstWord = ''] = displayName.split(/\s+/);
  // A title or an initial, such as "Dr." or "J", does not name the person.
  return shortenName(firstWord.length > 1 && !firstWord.endsWith('.') ? firstWord : displayName, MAX_FIRST_NAME_LENGTH);
}
