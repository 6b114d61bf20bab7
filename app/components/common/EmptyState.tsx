import type { LucideIconData } from '@lucide/icons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIconData;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next step. */
  action?: Pick<ButtonProps, 'label' | 'icon' | 'variant'> & { onPress: () => void };
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button variant="tinted" size="medium" {...action} onPress={() => action.onPress()} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  text: { maxWidth: 300 },
});
