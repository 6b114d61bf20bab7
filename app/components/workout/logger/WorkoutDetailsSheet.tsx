import { nameSchema, notesSchema } from '@ironweek/core/common/field-schemas';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { DraftTextField } from './DraftTextField';
import { editDraft, type LoggerSheetProps } from './logger';

export function WorkoutDetailsSheet({ logger, draft, onClose }: LoggerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      title={t('workout.logger.details')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <DraftTextField
        label={t('workout.logger.name')}
        placeholder={t('workout.defaultName')}
        initialText={draft.name}
        schema={nameSchema}
        onValidText={(name) => editDraft(logger, (current) => ({ ...current, name }))}
      />
      <DraftTextField
        label={t('workout.logger.notes')}
        multiline
        initialText={draft.notes}
        schema={notesSchema}
        onValidText={(notes) => editDraft(logger, (current) => ({ ...current, notes }))}
      />
    </Sheet>
  );
}
