import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createStyles } from '../../../theme/create-styles';
import { radii, spacing } from '../../../theme/tokens';
import { Icon } from '../../common/Icon';

const DELETE_THRESHOLD = 110;

/** A shortcut only: `children` must also offer deletion through a control. */
export function SwipeToDelete({ onDelete, children }: { onDelete: () => void; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Swipeable
      rightThreshold={DELETE_THRESHOLD}
      dragOffsetFromRightEdge={spacing.xl}
      overshootRight={false}
      onSwipeableWillOpen={onDelete}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <View style={styles.underlay}>
          <Icon icon={Trash} color="error" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  content: { backgroundColor: colors.card },
  underlay: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    margin: 1,
    paddingRight: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: tints.error,
  },
}));
