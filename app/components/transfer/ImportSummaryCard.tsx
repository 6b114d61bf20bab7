import type { ImportReport } from '@ironweek/core/transfer/schemas';
import { compact, uniq } from 'es-toolkit/array';
import CalendarRange from '@lucide/icons/icons/calendar-range';
import FileSpreadsheet from '@lucide/icons/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../locales/date-formats';
import { formatNumber } from '../../locales/number-formats';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Stack';
import { Stat } from '../common/Stat';
import { Text } from '../common/Text';

export function ImportSummaryCard({ report, fileName }: { report: ImportReport; fileName: string }) {
  const { t } = useTranslation();
  const dates = uniq(compact([report.firstDate, report.lastDate]));
  const counts = [
    ['workouts', report.sessionCount],
    ['sets', report.setCount],
    ['exercises', report.exerciseMatches.length],
  ] as const;
  return (
    <Card>
      <Column gap="lg">
        <Row gap="md">
          <IconTile icon={FileSpreadsheet} tone="accent" />
          <Column flex={1}>
            <Text variant="heading">
              {t('transfer.preview.source', { source: t(`transfer.formats.${report.format}`) })}
            </Text>
            <Text color="textSecondary" numberOfLines={1}>
              {fileName}
            </Text>
          </Column>
          {report.statedWeightUnits.map((unit) => (
            <Badge key={unit} label={unit} />
          ))}
        </Row>
        {report.sessionCount > 0 && (
          <>
            <Row gap="lg" justify="space-between" wrap>
              {counts.map(([name, count]) => (
                <Stat key={name} variant="display" value={formatNumber(count)} label={t(`transfer.preview.${name}`)} />
              ))}
            </Row>
            <Divider />
            <Row gap="sm" wrap>
              <Icon icon={CalendarRange} color="textSecondary" size={18} />
              <Text>{dates.map((date) => formatDate(date, 'withYear')).join(' – ')}</Text>
            </Row>
          </>
        )}
      </Column>
    </Card>
  );
}
