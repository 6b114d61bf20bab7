import ShieldCheck from '@lucide/icons/icons/shield-check';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';

export function PrivacyNote({ text }: { text: string }) {
  return (
    <Row gap="md" style={styles.row}>
      <Icon icon={ShieldCheck} />
      <Text color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  text: { flex: 1, fontSize: 13, lineHeight: 18 },
});
