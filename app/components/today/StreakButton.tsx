import { useNavigation } from '@react-navigation/native';
import Award from '@lucide/icons/icons/award';
import Check from '@lucide/icons/icons/check';
import Flame from '@lucide/icons/icons/flame';
import Moon from '@lucide/icons/icons/moon';
import TreePalm from '@lucide/icons/icons/tree-palm';
import X from '@lucide/icons/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStreak } from '../../hooks/use-streak';
import { formatNumber } from '../../locales/number-formats';
import { createStyles } from '../../theme/create-styles';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { PressableScale } from '../common/PressableScale';
import { Sheet } from '../common/Sheet';
import { Row } from '../common/Stack';
import { Stat } from '../common/Stat';
import { Text } from '../common/Text';

const RULES = ['workout', 'rest', 'missed', 'timeOff'] as const;
const RULE_ICONS = { workout: Check, rest: Moon, missed: X, timeOff: TreePalm };

/** Shows the current streak, and opens a sheet that explains it. */
export function StreakButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { current, longest } = useStreak();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableScale onPress={() => setIsOpen(true)} style={styles.target}>
        <View style={styles.pill}>
          <Icon icon={Flame} color={current > 0 ? 'streak' : 'textMuted'} size={18} isFilled={current > 0} />
          <Text variant="label" isFixedLayout>
            {t('today.streak.label', { count: current })}
          </Text>
        </View>
      </PressableScale>
      {isOpen && (
        <Sheet isOpen title={t('today.streak.title')} onClose={() => setIsOpen(false)}>
          <Card tone="raised">
            <Row justify="space-around">
              <Stat
                variant="display"
                align="center"
                color="streak"
                value={formatNumber(current)}
                label={t('today.streak.current')}
              />
              <Stat variant="display" align="center" value={formatNumber(longest)} label={t('today.streak.longest')} />
            </Row>
          </Card>
          {RULES.map((rule) => (
            <Row key={rule} gap="md">
              <IconTile icon={RULE_ICONS[rule]} size={32} />
              <Text color="textSecondary" style={styles.rule}>
                {t(`today.streak.rules.${rule}`)}
              </Text>
            </Row>
          ))}
          <Button
            variant="secondary"
            size="medium"
            icon={Award}
            label={t('today.streak.achievements')}
            onPress={() => {
              setIsOpen(false);
              navigation.navigate('Achievements');
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    height: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  rule: { flex: 1 },
}));
