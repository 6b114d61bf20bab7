import { setTypeSchema } from '@ironweek/core/sessions/schemas';
import { findSet } from '@ironweek/core/workout/draft';
import { moveSet, updateSets } from '@ironweek/core/workout/set-edits';
import ArrowDown from '@lucide/icons/icons/arrow-down';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import Trash from '@lucide/icons/icons/trash';
import { useTranslation } from 'react-i18next';
import { useWorkoutPreferences } from '../../../store/workout-preferences';
import { Button } from '../../common/Button';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Sheet } from '../../common/Sheet';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { formatSetName } from '../set-labels';
import { editDraft, type LoggerSheetProps } from './logger';
import { RpePicker } from './RpePicker';
import { deleteSet } from './set-actions';

const MOVES = [
  { offset: -1, icon: ArrowUp, labelKey: 'common.reorder.moveUp' },
  { offset: 1, icon: ArrowDown, labelKey: 'common.reorder.moveDown' },
] as const;

export function SetSheet({ logger, draft, setKey, onClose }: LoggerSheetProps & { setKey: number }) {
  const { t } = useTranslation();
  const { rpeEnabled } = useWorkoutPreferences();
  const location = findSet(draft, setKey);
  if (!location) return null;

  const { exercise, set, setIndex } = location;
  return (
    <Sheet isOpen title={formatSetName(location)} subtitle={exercise.name} onClose={onClose}>
      <SegmentedControl
        label={t('workout.set.typeLabel')}
        options={setTypeSchema.options.map((value) => ({ value, label: t(`workout.set.type.${value}`) }))}
        value={set.type}
        onChange={(type) => {
          onClose();
          editDraft(logger, (current) => updateSets(current, [setKey], { type }));
        }}
      />
      <Text variant="caption" color="textSecondary">
        {t('workout.set.typeHint')}
      </Text>
      {(rpeEnabled || set.rpe !== null) && <RpePicker logger={logger} set={set} />}
      <Row gap="sm">
        {MOVES.map(({ offset, icon, labelKey }) => (
          <Button
            key={offset}
            variant="secondary"
            size="medium"
            icon={icon}
            label={t(labelKey)}
            disabled={!exercise.sets[setIndex + offset]}
            onPress={() => {
              onClose();
              editDraft(logger, (current) => moveSet(current, setKey, offset));
            }}
            style={{ flex: 1 }}
          />
        ))}
      </Row>
      <Button
        variant="tinted"
        tone="error"
        size="medium"
        icon={Trash}
        label={t('workout.set.delete')}
        onPress={() => {
          onClose();
          deleteSet(logger, setKey);
        }}
      />
    </Sheet>
  );
}
