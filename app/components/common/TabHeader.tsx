import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** A line above the title, such as the date. */
  caption?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, caption, actions }: TabHeaderProps) {
  return (
    <Row gap="sm" style={styles.header}>
      <Column flex={1}>
        {caption ? (
          <Text variant="caption" color="textSecondary" weight="medium" numberOfLines={1} isFixedLayout>
            {caption}
          </Text>
        ) : null}
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget + 2 * spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
