import type { ImportReport } from '@ironweek/core/transfer/schemas';
import { difference } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { type ChosenMatches, ExerciseMatchList } from '../../components/transfer/ExerciseMatchList';
import { FlaggedValueList } from '../../components/transfer/FlaggedValueList';
import { ImportPreview } from '../../components/transfer/ImportPreview';
import { ImportProgress } from '../../components/transfer/ImportProgress';
import type { OptionsProps } from '../../components/transfer/ImportQuestion';
import { useImport } from '../../components/transfer/use-import';
import { useAndroidBackButton } from '../../hooks/use-android-back-button';
import { useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard';
import type { LocalFile } from '../../platform/multipart';
import { useIsOnline } from '../../store/sync-status';
import { ImportResult } from './ImportResult';

const STEPS = ['preview', 'matches', 'flags'] as const;

interface ImportStepsProps extends OptionsProps {
  file: LocalFile;
  report: ImportReport;
  /** Whether `report` belongs to earlier `options`. */
  isReportOutdated: boolean;
  onChooseFile: () => void;
}

export function ImportSteps({
  file,
  report,
  isReportOutdated,
  onChooseFile,
  options,
  onChangeOptions,
}: ImportStepsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [stepIndex, setStepIndex] = useState(0);
  const [chosenMatches, setChosenMatches] = useState<ChosenMatches>(new Map());
  const [confirmedLines, setConfirmedLines] = useState<number[]>([]);
  const { startImport, phase, result } = useImport();
  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  const isReviewing = !phase && !result;
  useAndroidBackButton(isReviewing && stepIndex > 0, showPreviousStep);
  useUnsavedChangesGuard(isReviewing && chosenMatches.size + confirmedLines.length > 0);

  if (result) return <ImportResult report={result} fileName={file.fileName} />;
  if (phase) {
    return (
      <Screen header={<BackHeader title={t('transfer.importTitle')} />} layout="fixed">
        <ImportProgress phase={phase} sessionCount={report.sessionCount} />
      </Screen>
    );
  }

  const step = STEPS[stepIndex] ?? 'preview';
  const isLastStep = step === (report.flaggedValues.length > 0 ? 'flags' : 'matches');
  const isUnitMissing =
    (report.needsWeightUnit && !options.weightUnit) || (report.needsDistanceUnit && !options.distanceUnit);

  function submitImport() {
    const matches = [...chosenMatches].map(([name, exerciseId]) => ({ name, exerciseId }));
    const flaggedLines = report.flaggedValues.map(({ line }) => line);
    startImport({ file, options, choices: { matches, uncountedLines: difference(flaggedLines, confirmedLines) } });
  }

  function renderFooter() {
    if (report.sessionCount === 0) return <Button label={t('transfer.preview.chooseAnother')} onPress={onChooseFile} />;
    if (!isOnline) return <OfflineBanner />;
    if (isLastStep) {
      const workouts = t('transfer.workoutCount', { count: report.sessionCount });
      return <Button label={t('transfer.submit', { workouts })} onPress={submitImport} />;
    }
    return (
      <Button
        label={t('common.continue')}
        disabled={isUnitMissing}
        isLoading={isReportOutdated}
        onPress={() => setStepIndex(stepIndex + 1)}
      />
    );
  }

  return (
    <Screen
      header={<BackHeader title={t(`transfer.${step}.title`)} onBack={stepIndex > 0 ? showPreviousStep : undefined} />}
      layout={step === 'preview' ? 'scroll' : 'fixed'}
      footer={renderFooter()}
    >
      {step === 'preview' && (
        <ImportPreview report={report} fileName={file.fileName} options={options} onChangeOptions={onChangeOptions} />
      )}
      {step === 'matches' && (
        <ExerciseMatchList matches={report.exerciseMatches} chosenMatches={chosenMatches} onChange={setChosenMatches} />
      )}
      {step === 'flags' && (
        <FlaggedValueList report={report} confirmedLines={confirmedLines} onChange={setConfirmedLines} />
      )}
    </Screen>
  );
}
