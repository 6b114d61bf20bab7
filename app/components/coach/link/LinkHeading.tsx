import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';

export function LinkHeading({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="xs" style={styles.container}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { marginTop: spacing.sm }, title: { fontSize: 24, lineHeight: 30 } });
