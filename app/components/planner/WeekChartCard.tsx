import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../theme/create-styles';
import { radii, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

/** The two fills of the week's charts. */
export const useFillStyles = createStyles(({ colors, tints, tintBorders }) => ({
  done: { backgroundColor: colors.accent },
  planned: { borderWidth: 1, borderColor: tintBorders.accent, backgroundColor: tints.accent },
}));

export function WeekChartCard({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const fillStyles = useFillStyles();
  return (
    <Card style={styles.card}>
      <Row gap="sm" justify="space-between" wrap>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Row aria-hidden gap="md">
          {(['done', 'planned'] as const).map((state) => (
            <Row key={state} gap="xs">
              <View style={[styles.swatch, fillStyles[state]]} />
              <Text variant="caption" color="textSecondary" isFixedLayout>
                {t(`planner.state.${state}`)}
              </Text>
            </Row>
          ))}
        </Row>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
});
