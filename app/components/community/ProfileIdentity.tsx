import type { PublicProfile } from '@ironweek/core/community/profile';
import Flame from '@lucide/icons/icons/flame';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../theme/tokens';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { AvatarPicker } from './AvatarPicker';
import { PersonAvatar } from './PersonAvatar';

const AVATAR_SIZE = 72;

export function ProfileIdentity({ profile, isEditable = false }: { profile: PublicProfile; isEditable?: boolean }) {
  const { t } = useTranslation();
  const { displayName, isFollower, streak } = profile;
  return (
    <Row gap="lg">
      {isEditable ? <AvatarPicker size={AVATAR_SIZE} /> : <PersonAvatar person={profile} size={AVATAR_SIZE} />}
      <Column flex={1} gap="xs">
        <Text role="heading" variant="value" numberOfLines={3}>
          {displayName}
        </Text>
        {streak && (
          <Row gap="xs">
            <Icon icon={Flame} color="streak" size={sizes.iconSmall} isFilled />
            <Text color="textSecondary" style={{ flex: 1 }}>
              {t(streak.current > 0 ? 'community.profile.streak' : 'community.profile.noStreak', streak)}
            </Text>
          </Row>
        )}
        {isFollower && <Badge label={t('community.people.followsYou')} />}
      </Column>
    </Row>
  );
}
