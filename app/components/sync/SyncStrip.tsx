import { useNavigation } from '@react-navigation/native';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQueueCounts } from '../../store/sync-status';
import { sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { Text } from '../common/Text';
import { CONDITION_APPEARANCES, useFirstSyncPercent, useSyncCondition } from './sync-condition';

/** One line above the tab bar, present only while the phone and the account can differ for more than a moment. */
export function SyncStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tints, tintBorders } = useTheme();
  const condition = useSyncCondition();
  const percent = useFirstSyncPercent();
  const { pendingCount, failedCount } = useQueueCounts();
  if (condition === 'synced' || condition === 'syncing' || (condition === 'delayed' && pendingCount === 0)) return null;

  const { icon, tone } = CONDITION_APPEARANCES[condition];
  return (
    <View aria-live="polite" style={[styles.strip, { backgroundColor: tints[tone], borderColor: tintBorders[tone] }]}>
      <PressableScale
        accessibilityHint={t('sync.strip.hint')}
        onPress={() => navigation.navigate('SyncStatus')}
        style={styles.content}
      >
        <Icon icon={icon} color={tone} size={sizes.iconSmall} />
        <Text weight="medium" style={styles.label}>
          {t(`sync.strip.${condition}`, { count: condition === 'failed' ? failedCount : pendingCount, percent })}
        </Text>
        <Icon icon={ChevronRight} color="textMuted" size={sizes.iconSmall} />
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderTopWidth: 1 },
  content: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
});
