import type { PastImport } from '@ironweek/core/transfer/schemas';
import { useTranslation } from 'react-i18next';
import { formatInstantDate } from '../../locales/date-formats';
import { usePastImportsQuery } from '../../services/api/transfer';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { useUndoImport } from './import-actions';

function PastImportRow({ id, format, sessionCount, setCount, createdAt, isComplete }: PastImport) {
  const { t } = useTranslation();
  const { requestUndo, isUndoing } = useUndoImport();
  const description = t('transfer.past.row', {
    workouts: t('transfer.workoutCount', { count: sessionCount }),
    source: t(`transfer.formats.${format}`),
  });
  const date = formatInstantDate(createdAt);
  return (
    <ListRow
      title={description}
      subtitle={`${date} · ${isComplete ? t('transfer.setCount', { count: setCount }) : t('transfer.past.incomplete')}`}
      action={
        <Button
          variant="ghost"
          size="medium"
          label={t('common.undo')}
          aria-label={t('transfer.past.undoLabel', { description })}
          isLoading={isUndoing}
          onPress={() => void requestUndo(id, sessionCount)}
        />
      }
    />
  );
}

export function PastImports() {
  const { t } = useTranslation();
  const query = usePastImportsQuery();
  if (query.isError) {
    const action = { label: t('common.retry'), onPress: () => void query.refetch() };
    return <Banner tone="warning" title={t('transfer.past.loadFailed')} action={action} />;
  }
  if (!query.data?.length) return null;
  return (
    <ListGroup title={t('transfer.past.title')}>
      {query.data.map((pastImport) => (
        <PastImportRow key={pastImport.id} {...pastImport} />
      ))}
      {query.hasNextPage && (
        <ListRow
          title={t('transfer.past.showMore')}
          tone="accent"
          trailing={null}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </ListGroup>
  );
}
