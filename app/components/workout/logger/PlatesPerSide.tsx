import { convertFromKg, convertToKg } from '@ironweek/core/units/weight';
import type { LoadingSetup } from '@ironweek/core/workout/loadable-weight';
import { loadBarbell } from '@ironweek/core/workout/plates';
import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../../locales/number-formats';
import { createStyles } from '../../../theme/create-styles';
import { radii, spacing } from '../../../theme/tokens';
import { FlatPressable } from '../../common/FlatPressable';
import { Row } from '../../common/Stack';
import { Stat } from '../../common/Stat';
import { Text } from '../../common/Text';

/** Competition plate colours, darkened for white text. They are the same in both themes, like the plates themselves. */
const PLATE_APPEARANCES = [
  { minWeightKg: 24, height: 60, backgroundColor: '#B91C1C' },
  { minWeightKg: 19, height: 60, backgroundColor: '#2563EB' },
  { minWeightKg: 14, height: 54, backgroundColor: '#A16207' },
  { minWeightKg: 9, height: 48, backgroundColor: '#15803D' },
  { minWeightKg: 4, height: 40, backgroundColor: '#64748B' },
  { minWeightKg: 2, height: 32, backgroundColor: '#B91C1C' },
  { minWeightKg: 0, height: 26, backgroundColor: '#475569' },
];

/** Above this count, equal plates are drawn once with a multiplier. */
const MAX_DRAWN_PLATES = 5;

/** Pressing it opens the bar and plate settings. */
export function PlatesPerSide({ weightKg, setup: { unit, barbell } }: { weightKg: number; setup: LoadingSetup }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const weight = convertFromKg(weightKg, unit);
  const { plates, totalWeight } = loadBarbell(weight, barbell);
  const unitLabel = t(`taxonomy.weightUnit.${unit}`);
  const isLoadable = totalWeight >= weight;
  const isGrouped = plates.length > MAX_DRAWN_PLATES;

  function renderPlate(plate: number, plateIndex: number) {
    const { height, backgroundColor } =
      PLATE_APPEARANCES.find(({ minWeightKg }) => convertToKg(plate, unit) >= minWeightKg) ?? {};
    const count = isGrouped ? plates.filter((other) => other === plate).length : 1;
    return (
      <View key={plateIndex} style={[styles.plate, { height, backgroundColor }]}>
        <Text color="thumb" weight="semibold" align="center" allowFontScaling={false} style={styles.plateLabel}>
          {count > 1 ? `${formatNumber(plate)}\n×${count}` : formatNumber(plate)}
        </Text>
      </View>
    );
  }

  return (
    <FlatPressable
      aria-label={
        plates.length > 0
          ? t('workout.pad.plates', { plates: plates.map((plate) => formatNumber(plate)).join(' + ') })
          : t('workout.pad.emptyBar')
      }
      accessibilityHint={t('workout.settings.title')}
      onPress={() => navigation.navigate('WorkoutSettings')}
      style={styles.container}
    >
      <View style={styles.summary}>
        <Text variant="caption" color="textSecondary" isFixedLayout>
          {t('workout.pad.perSide')}
        </Text>
        <Stat value={formatNumber(sum(plates))} unit={unitLabel} />
        <Text variant="caption" color={isLoadable ? 'textMuted' : 'warning'} isFixedLayout>
          {t(isLoadable ? 'workout.pad.bar' : 'workout.pad.nearest', {
            weight: `${formatNumber(isLoadable ? barbell.barWeight : totalWeight)} ${unitLabel}`,
          })}
        </Text>
      </View>
      <Row gap="xxs" style={styles.barbell}>
        <View style={styles.sleeve} />
        <View style={styles.shaft} />
        <View style={styles.collar} />
        {(isGrouped ? uniq(plates) : plates).map(renderPlate)}
      </Row>
    </FlatPressable>
  );
}

const SHAFT_WIDTH = 24;

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, overflow: 'hidden' },
  summary: { minWidth: 92 },
  barbell: { minWidth: 140, paddingRight: spacing.sm },
  shaft: {
    width: SHAFT_WIDTH,
    height: 6,
    marginRight: -spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  collar: { width: 8, height: 24, borderRadius: 2, backgroundColor: colors.textSecondary },
  sleeve: {
    position: 'absolute',
    left: SHAFT_WIDTH,
    right: 0,
    height: 10,
    borderRadius: 3,
    backgroundColor: colors.textMuted,
  },
  plate: { minWidth: 24, justifyContent: 'center', paddingHorizontal: spacing.xxs, borderRadius: 5 },
  plateLabel: { fontSize: 11, lineHeight: 13 },
}));
