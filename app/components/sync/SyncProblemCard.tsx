import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { showFailureToast } from '../common/failure-toast';
import { ListRow } from '../common/ListRow';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import type { EntityDescription } from './describe-mutation';

interface SyncProblemCardProps extends EntityDescription {
  message: string;
  /** The last one is the main action. */
  actions: ({ label: string; run: () => Promise<void> } | undefined)[];
}

export function SyncProblemCard({ icon, title, subtitle, message, actions }: SyncProblemCardProps) {
  const { t } = useTranslation();
  return (
    <Card padding="none">
      <ListRow icon={icon} title={title} subtitle={subtitle} />
      <Column gap="md" style={styles.details}>
        <Text color="error">{message}</Text>
        <Row gap="sm" wrap>
          {compact(actions).map((action) => (
            <Button
              key={action.label}
              label={action.label}
              aria-label={t('sync.entryAction', { action: action.label, title })}
              variant={action === actions.at(-1) ? 'tinted' : 'secondary'}
              size="medium"
              style={styles.button}
              onPress={() => void action.run().catch(showFailureToast)}
            />
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  button: { flexGrow: 1 },
});
