import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Row } from './Stack';
import { Text } from './Text';

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <Row gap="sm" style={styles.header}>
      <Text role="heading" variant="overline" color="textMuted" weight="semibold" style={styles.title}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.sm }, title: { flex: 1, minWidth: 0 } });
