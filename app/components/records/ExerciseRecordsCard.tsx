import type { RecordKind } from '@ironweek/core/records/schemas';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import Trophy from '@lucide/icons/icons/trophy';
import { useTranslation } from 'react-i18next';
import { usePersonalRecords } from '../../hooks/use-personal-records';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { formatRecordParts } from '../../locales/record-formats';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Stat } from '../common/Stat';
import { Text } from '../common/Text';

const KIND_ORDER: RecordKind[] = ['est_1rm', 'max_weight', 'min_assistance', 'max_duration', 'max_reps'];

/** The current records of one exercise. Renders nothing until there is one. */
export function ExerciseRecordsCard({ exerciseId, onPress }: { exerciseId: string; onPress?: () => void }) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  const records = usePersonalRecords().currentRecords.get(exerciseId);
  if (!records) return null;

  return (
    <Card onPress={onPress}>
      <Column gap="sm">
        <Row gap="sm">
          <Icon icon={Trophy} color="record" size={16} />
          <Text variant="label" style={{ flex: 1 }}>
            {t('workout.records.yours')}
          </Text>
          {onPress && <Icon icon={ChevronRight} size={16} />}
        </Row>
        <Row gap="sm" align="flex-start">
          {KIND_ORDER.flatMap((kind) => records[kind] ?? []).map(({ kind, value }) => (
            <Stat
              key={kind}
              {...formatRecordParts(kind, value, unit)}
              label={t(`workout.records.shortKind.${kind}`)}
              style={{ flex: 1 }}
            />
          ))}
        </Row>
      </Column>
    </Card>
  );
}
