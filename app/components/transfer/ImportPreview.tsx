import type { ImportReport } from '@ironweek/core/transfer/schemas';
import CopyCheck from '@lucide/icons/icons/copy-check';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../locales/number-formats';
import { Banner } from '../common/Banner';
import { ImportQuestion, type OptionsProps } from './ImportQuestion';
import { ImportSummaryCard } from './ImportSummaryCard';
import { RowProblems } from './RowProblems';

export function DateOrderQuestion(props: OptionsProps) {
  const { t } = useTranslation();
  return <ImportQuestion name="dateOrder" hint={t('transfer.options.dateHint')} {...props} />;
}

export function ImportPreview({
  report,
  fileName,
  ...props
}: OptionsProps & { report: ImportReport; fileName: string }) {
  const { t } = useTranslation();
  const { weightExample, duplicateSessionCount, sessionCount } = report;
  return (
    <>
      <ImportSummaryCard report={report} fileName={fileName} />
      {props.options.dateOrder && <DateOrderQuestion {...props} />}
      {sessionCount > 0 && weightExample && (
        <ImportQuestion
          name="weightUnit"
          hint={t('transfer.options.weightHint', {
            weight: formatNumber(weightExample.weight),
            exercise: weightExample.exerciseName,
          })}
          {...props}
        />
      )}
      {sessionCount > 0 && report.needsDistanceUnit && (
        <ImportQuestion name="distanceUnit" hint={t('transfer.options.distanceHint')} {...props} />
      )}
      {duplicateSessionCount > 0 && (
        <Banner
          icon={CopyCheck}
          title={t('transfer.preview.duplicates', { count: duplicateSessionCount })}
          message={t(sessionCount > 0 ? 'transfer.preview.duplicatesMessage' : 'transfer.preview.nothingNew')}
        />
      )}
      <RowProblems report={report} />
    </>
  );
}
