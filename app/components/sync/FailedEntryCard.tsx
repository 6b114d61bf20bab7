import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RootNavigation } from '../../navigation/param-lists';
import { ApiError } from '../../services/api/api-error';
import { getErrorMessage } from '../../services/api/error-message';
import type { QueueEntry } from '../../services/sync/mutation-queue';
import { discardQueueEntry, getQueueEntries, retryQueueEntry } from '../../store/sync-status';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { requestConfirmation } from '../common/confirmation';
import { showFailureToast } from '../common/failure-toast';
import { ListRow } from '../common/ListRow';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { showErrorToast } from '../common/toast';
import { describeMutation } from './describe-mutation';
import { findMutationEditor } from './entity-editors';

export function FailedEntryCard({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { mutation, failure } = entry;
  const { icon, title, subtitle } = describeMutation(mutation);
  const openEditor = findMutationEditor(mutation);

  async function retryEntry() {
    await retryQueueEntry(entry);
    const hasFailedAgain = getQueueEntries().some((queued) => queued.mutation === mutation && queued.failure);
    if (hasFailedAgain) showErrorToast(t('sync.stillFailing'));
  }

  async function discardEntry() {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discard.title'),
      message: t('sync.discard.message', { title }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardQueueEntry(entry);
  }

  function getButtonProps(label: string, runAction: () => Promise<void>) {
    return {
      label,
      'aria-label': t('sync.entryAction', { action: label, title }),
      size: 'medium' as const,
      style: styles.button,
      onPress: () => void runAction().catch(showFailureToast),
    };
  }

  return (
    <Card padding="none">
      <ListRow icon={icon} title={title} subtitle={subtitle} />
      <Column gap="md" style={styles.details}>
        {failure && (
          <Text color="error">{getErrorMessage(new ApiError(failure.code, failure.status, failure.message))}</Text>
        )}
        <Row gap="sm" wrap>
          <Button variant="secondary" {...getButtonProps(t('common.discard'), discardEntry)} />
          {openEditor && (
            <Button variant="secondary" {...getButtonProps(t('common.edit'), async () => openEditor(navigation))} />
          )}
          <Button variant="tinted" {...getButtonProps(t('sync.retry'), retryEntry)} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  button: { flexGrow: 1 },
});
