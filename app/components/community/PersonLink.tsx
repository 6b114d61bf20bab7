import type { Person } from '@ironweek/core/community/people';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { PressableScale } from '../common/PressableScale';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { PersonAvatar } from './PersonAvatar';
import { usePushCommunityScreen } from './use-push-community-screen';

/** An avatar and a name that open the person's profile. It fills the free width of a row. */
export function PersonLink({ person, caption }: { person: Person; caption?: string }) {
  const pushScreen = usePushCommunityScreen();
  return (
    <PressableScale onPress={() => pushScreen('UserProfile', { userId: person.id })} style={styles.link}>
      <PersonAvatar person={person} />
      <Column flex={1}>
        <Text variant="heading" numberOfLines={1}>
          {person.displayName}
        </Text>
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </Column>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
