import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Column } from './Stack';
import { Text } from './Text';

export function StepHeading({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <Column gap="sm" style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="bodyLarge" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm, marginBottom: spacing.md } });
