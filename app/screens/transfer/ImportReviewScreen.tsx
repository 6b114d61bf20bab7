import type { ImportOptions } from '@ironweek/core/transfer/schemas';
import FileX from '@lucide/icons/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { getFileErrorMessage, pickImportFile } from '../../components/transfer/import-actions';
import { DateOrderQuestion } from '../../components/transfer/ImportPreview';
import type { ScreenProps } from '../../navigation/param-lists';
import { hasErrorCode } from '../../services/api/api-error';
import { useImportPreviewQuery } from '../../services/api/transfer';
import { ImportSteps } from './ImportSteps';

export function ImportReviewScreen({ navigation, route }: ScreenProps<'ImportReview'>) {
  const { file } = route.params;
  const { t } = useTranslation();
  const [options, setOptions] = useState<ImportOptions>({});
  const preview = useImportPreviewQuery(file, options);
  const optionsProps = { options, onChangeOptions: setOptions };
  const chooseFile = () => pickImportFile((nextFile) => navigation.replace('ImportReview', { file: nextFile }));

  if (preview.data) {
    return (
      <ImportSteps
        file={file}
        report={preview.data}
        isReportOutdated={preview.isPlaceholderData}
        onChooseFile={chooseFile}
        {...optionsProps}
      />
    );
  }

  const fileErrorMessage = getFileErrorMessage(preview.error);
  return (
    <Screen
      header={<BackHeader title={t(preview.isFetching ? 'transfer.preview.reading' : 'transfer.preview.title')} />}
    >
      {fileErrorMessage ? (
        <EmptyState
          icon={FileX}
          tone="error"
          title={t('transfer.errors.title')}
          message={fileErrorMessage}
          action={{ label: t('transfer.preview.chooseAnother'), onPress: chooseFile }}
        />
      ) : hasErrorCode(preview.error, 'date_order_required') ? (
        <DateOrderQuestion {...optionsProps} />
      ) : (
        <QueryState query={preview}>{() => null}</QueryState>
      )}
    </Screen>
  );
}
