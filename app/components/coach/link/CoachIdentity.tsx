import type { Person } from '@ironweek/core/community/people';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { PersonAvatar } from '../../community/PersonAvatar';

export function CoachIdentity({ coach, caption }: { coach: Person; caption: string | null }) {
  return (
    <Row gap="md">
      <PersonAvatar person={coach} size={48} />
      <Column flex={1}>
        <Text variant="heading" numberOfLines={2}>
          {coach.displayName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}
