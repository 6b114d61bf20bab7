import type { ListedPerson } from '@ironweek/core/community/people';
import { useTranslation } from 'react-i18next';
import { useFollowMutation } from '../../services/api/people';
import { Button } from '../common/Button';
import { showCommunityFailure } from './community-errors';

/** `isPrimary` is for a screen whose main action is to follow. */
export function FollowButton({ person, isPrimary = false }: { person: ListedPerson; isPrimary?: boolean }) {
  const { t } = useTranslation();
  const setFollowing = useFollowMutation(person.id);
  const { isFollowing, isFollower, displayName } = person;
  const followKey = isFollower ? 'followBack' : 'follow';
  const followVariant = isPrimary ? 'primary' : 'tinted';
  const label = t(`community.people.${isFollowing ? 'following' : followKey}`);
  return (
    <Button
      label={label}
      aria-label={t('community.people.actionLabel', { action: label, name: displayName })}
      variant={isFollowing ? 'secondary' : followVariant}
      size="medium"
      isRounded={!isPrimary}
      onPress={() => setFollowing(!isFollowing).catch(showCommunityFailure)}
      style={{ minWidth: 96 }}
    />
  );
}
