import type { AdjustedRow, ImportReport, SkippedRow } from '@ironweek/core/transfer/schemas';
import Info from '@lucide/icons/icons/info';
import TriangleExclamationPoint from '@lucide/icons/icons/triangle-exclamation-point';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { RecyclingList } from '../common/RecyclingList';
import { Sheet } from '../common/Sheet';

/** Up to this many rows, the sheet takes the height of its content. */
const MAX_FITTED_ROW_COUNT = 10;

interface ProblemListProps {
  kind: 'skipped' | 'adjusted';
  rows: (SkippedRow | AdjustedRow)[];
  totalCount: number;
}

function ProblemList({ kind, rows, totalCount }: ProblemListProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`transfer.rows.${kind}`, { count: totalCount });
  const unlistedCount = totalCount - rows.length;
  const isShortList = totalCount <= MAX_FITTED_ROW_COUNT;
  const renderRow = ({ line, reason, value }: SkippedRow | AdjustedRow, index: number) => (
    <ListRow
      key={index}
      title={t(`transfer.rows.reasons.${reason}`)}
      subtitle={value ? t('transfer.rows.lineWithValue', { line, value }) : t('transfer.rows.line', { line })}
    />
  );
  return (
    <>
      <ListRow
        leading={kind === 'skipped' ? <Icon icon={TriangleExclamationPoint} color="warning" /> : <Icon icon={Info} />}
        title={title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        subtitle={t(`transfer.rows.${kind}Hint`)}
        layout={isShortList ? 'content' : 'full'}
      >
        {isShortList ? (
          <ListGroup>{rows.map(renderRow)}</ListGroup>
        ) : (
          <RecyclingList
            data={rows}
            renderItem={({ item, index }) => renderRow(item, index)}
            ListFooterComponent={
              unlistedCount > 0 ? <ListRow title={t('transfer.rows.more', { count: unlistedCount })} /> : null
            }
          />
        )}
      </Sheet>
    </>
  );
}

/** Links to the lists of skipped and adjusted rows. Renders nothing for a clean file. */
export function RowProblems({ report }: { report: ImportReport }) {
  const { skippedRows, skippedRowCount, adjustedRows, adjustedRowCount } = report;
  if (skippedRowCount + adjustedRowCount === 0) return null;
  return (
    <ListGroup>
      {skippedRowCount > 0 && <ProblemList kind="skipped" rows={skippedRows} totalCount={skippedRowCount} />}
      {adjustedRowCount > 0 && <ProblemList kind="adjusted" rows={adjustedRows} totalCount={adjustedRowCount} />}
    </ListGroup>
  );
}
