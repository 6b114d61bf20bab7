import type { FlaggedValue, ImportReport } from '@ironweek/core/transfer/schemas';
import { xor } from 'es-toolkit/array';
import TriangleExclamationPoint from '@lucide/icons/icons/triangle-exclamation-point';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../locales/date-formats';
import { formatSetField } from '../../locales/set-formats';
import { useUser } from '../../store/account';
import { spacing } from '../../theme/tokens';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { ListGroup } from '../common/ListGroup';
import { RecyclingList } from '../common/RecyclingList';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { ToggleRow } from '../common/ToggleRow';

interface FlaggedValueListProps {
  report: ImportReport;
  /** The lines of the flagged sets that the user really performed. */
  confirmedLines: number[];
  onChange: (confirmedLines: number[]) => void;
}

export function FlaggedValueList({ report, confirmedLines, onChange }: FlaggedValueListProps) {
  const { t } = useTranslation();
  const { units } = useUser();
  const lines = report.flaggedValues.map(({ line }) => line);
  const unlistedCount = report.flaggedValueCount - lines.length;

  function renderValue({ line, field, value, bestValue, exerciseName, date }: FlaggedValue) {
    const dateText = formatDate(date, 'withYear');
    return (
      <Card padding="none" tone={confirmedLines.includes(line) ? undefined : 'warning'} style={styles.card}>
        <ToggleRow
          title={t('transfer.flags.row', { value: formatSetField(field, value, units), exercise: exerciseName })}
          subtitle={
            bestValue === null
              ? dateText
              : t('transfer.flags.withBest', { date: dateText, best: formatSetField(field, bestValue, units) })
          }
          value={confirmedLines.includes(line)}
          onChange={() => onChange(xor(confirmedLines, [line]))}
        />
      </Card>
    );
  }

  return (
    <RecyclingList
      data={report.flaggedValues}
      renderItem={({ item }) => renderValue(item)}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <Text color="textSecondary">{t('transfer.flags.message')}</Text>
          {unlistedCount > 0 && (
            <Banner
              tone="warning"
              icon={TriangleExclamationPoint}
              title={t('transfer.flags.overflow', { count: unlistedCount })}
            />
          )}
          {lines.length > 1 && (
            <ListGroup>
              <ToggleRow
                title={t('transfer.flags.countAll')}
                value={lines.every((line) => confirmedLines.includes(line))}
                onChange={(isOn) => onChange(isOn ? lines : [])}
              />
            </ListGroup>
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
