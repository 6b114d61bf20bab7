import { useNavigation } from '@react-navigation/native';
import NotebookPen from '@lucide/icons/icons/notebook-pen';
import SlidersHorizontal from '@lucide/icons/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { Row } from '../../common/Stack';
import { openSheet } from '../logger/field-actions';
import type { Logger } from '../logger/logger';
import { confirmWorkoutDiscard } from './confirm-discard';

export function WorkoutActions({ logger, onDiscard }: { logger: Logger; onDiscard: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function confirmDiscard() {
    if (await confirmWorkoutDiscard()) onDiscard();
  }

  return (
    <>
      <Row gap="md">
        <Button
          variant="secondary"
          size="medium"
          icon={NotebookPen}
          label={t('workout.logger.details')}
          onPress={() => void openSheet(logger, { name: 'details' })}
          style={{ flexGrow: 1, flexShrink: 1 }}
        />
        <Button
          variant="secondary"
          size="medium"
          icon={SlidersHorizontal}
          label={t('workout.settings.short')}
          onPress={() => navigation.navigate('WorkoutSettings')}
          style={{ flexGrow: 1 }}
        />
      </Row>
      <Button
        variant="ghost"
        tone="error"
        size="medium"
        label={t('workout.discard.action')}
        onPress={() => void confirmDiscard()}
      />
    </>
  );
}
