import type { LoadType } from '@ironweek/core/exercises/taxonomy';
import type { PersonalRecord, RecordKind } from '@ironweek/core/records/schemas';
import { IMPROVED_KIND_ORDER } from '@ironweek/core/workout/record-significance';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRelativeDate } from '../../../locales/date-formats';
import { formatRecordGain, formatRecordValue, joinValueParts } from '../../../locales/record-formats';
import { createStyles } from '../../../theme/create-styles';
import { radii, spacing } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { formatRecordSet } from '../progress-text';
import type { TrainingLog } from '../training-log';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

interface RecordTimelineProps extends Pick<TrainingLog, 'display' | 'onSelectSession'> {
  /** Every record of one exercise, oldest first. */
  records: readonly PersonalRecord[];
  loadType: LoadType;
}

function TimelineMarker({ isLatest, isEarliest }: { isLatest: boolean; isEarliest: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={[styles.segment, !isLatest && styles.connected]} />
      <View style={[styles.dot, isLatest && styles.latestDot]} />
      <View style={[styles.segment, !isEarliest && styles.connected]} />
    </View>
  );
}

/** Each time that a record of one kind was set, latest first. Renders nothing without records. */
export const RecordTimeline = memo(function RecordTimeline({
  records,
  loadType,
  display: { today, unit },
  onSelectSession,
}: RecordTimelineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedKind, setSelectedKind] = useState<RecordKind>();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const kinds = IMPROVED_KIND_ORDER.filter((candidate) => records.some((record) => record.kind === candidate));
  const kind = kinds.find((candidate) => candidate === selectedKind) ?? kinds[0];
  if (!kind) return null;

  const timeline = records.filter((record) => record.kind === kind).reverse();
  return (
    <Card padding="none" style={styles.card}>
      <Column gap="md" style={styles.header}>
        <Text role="heading" variant="heading">
          {t('progress.exercise.timeline')}
        </Text>
        {kinds.length > 1 && (
          <SegmentedControl
            label={t('progress.exercise.recordKind')}
            options={kinds.map((value) => ({ value, label: t(`workout.records.shortKind.${value}`) }))}
            value={kind}
            onChange={setSelectedKind}
          />
        )}
      </Column>
      {timeline.slice(0, rowCount).map((record, index) => {
        const gain = formatRecordGain(record, unit);
        const date = formatRelativeDate(record.date, today);
        return (
          <ListRow
            key={record.sessionId}
            leading={<TimelineMarker isLatest={index === 0} isEarliest={!gain} />}
            title={formatRecordValue(kind, record.value, unit)}
            tone={index === 0 ? 'record' : undefined}
            subtitle={record.weightKg > 0 ? `${formatRecordSet(record, loadType, unit)} · ${date}` : date}
            value={gain ? joinValueParts(gain) : t('workout.celebration.firstRecords')}
            onPress={() => onSelectSession(record.sessionId)}
          />
        );
      })}
      {timeline.length > rowCount && (
        <Button
          variant="ghost"
          size="medium"
          label={t('progress.exercise.showEarlier')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: { paddingBottom: spacing.xs },
  header: { padding: spacing.lg, paddingBottom: spacing.xs },
  // Extends over the row's padding, so that the segments of adjacent rows meet.
  marker: { alignSelf: 'stretch', alignItems: 'center', marginVertical: -10 },
  segment: { flex: 1, width: 2 },
  connected: { backgroundColor: colors.track },
  dot: { width: 12, height: 12, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.borderStrong },
  latestDot: { borderColor: colors.record, backgroundColor: colors.record },
}));
