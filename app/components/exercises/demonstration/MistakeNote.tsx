import type { ExerciseMistake } from '@ironweek/catalog/exercises/catalog-exercise';
import Check from '@lucide/icons/icons/check';
import X from '@lucide/icons/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';
import { Icon } from '../../common/Icon';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';

export function MistakeNote({ description, correction }: ExerciseMistake) {
  const { t } = useTranslation();

  return (
    <Column
      accessible
      role="group"
      aria-label={t('exercises.player.mistakeNote', { description, correction })}
      gap="xs"
      style={styles.note}
    >
      <Row gap="sm" align="flex-start">
        <Icon icon={X} color="error" />
        <Text variant="label" style={styles.text}>
          {description}
        </Text>
      </Row>
      <Row gap="sm" align="flex-start">
        <Icon icon={Check} color="success" />
        <Text color="textSecondary" style={styles.text}>
          {correction}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { flex: 1 },
});
