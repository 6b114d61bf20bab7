import type { ImportReport } from '@ironweek/core/transfer/schemas';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from '@lucide/icons/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { RepeatedWorkoutsBanner } from '../../components/routines/RepeatedWorkoutsBanner';
import { useUndoImport } from '../../components/transfer/import-actions';
import { ImportSummaryCard } from '../../components/transfer/ImportSummaryCard';
import { RowProblems } from '../../components/transfer/RowProblems';
import type { RootNavigation } from '../../navigation/param-lists';

export function ImportResult({ report, fileName }: { report: ImportReport; fileName: string }) {
  const { importId, sessionCount } = report;
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { requestUndo, isUndoing } = useUndoImport(navigation.goBack);
  return (
    <Screen
      header={<BackHeader title={t('transfer.importTitle')} />}
      footer={
        <>
          <Button
            label={t('transfer.result.viewHistory')}
            disabled={isUndoing}
            onPress={() => navigation.replace('History')}
          />
          {importId !== null && (
            <Button
              variant="ghost"
              size="medium"
              label={t('transfer.undo.action')}
              isLoading={isUndoing}
              onPress={() => void requestUndo(importId, sessionCount)}
            />
          )}
        </>
      }
    >
      <Banner
        tone="success"
        icon={CircleCheck}
        title={t('transfer.result.title', { workouts: t('transfer.workoutCount', { count: sessionCount }) })}
        message={
          sessionCount > 0
            ? t('transfer.result.message')
            : t('transfer.preview.duplicates', { count: report.duplicateSessionCount })
        }
      />
      <ImportSummaryCard report={report} fileName={fileName} />
      <RepeatedWorkoutsBanner />
      <RowProblems report={report} />
    </Screen>
  );
}
