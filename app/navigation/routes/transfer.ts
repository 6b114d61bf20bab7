import type { LocalFile } from '../../platform/multipart';
import { ExportScreen } from '../../screens/transfer/ExportScreen';
import { ImportReviewScreen } from '../../screens/transfer/ImportReviewScreen';
import { ImportScreen } from '../../screens/transfer/ImportScreen';
import type { Feature } from '../feature';

export type TransferParamList = {
  Import: undefined;
  ImportReview: { file: LocalFile };
  Export: undefined;
};

export const transferFeature: Feature<TransferParamList> = {
  screens: {
    Import: { getComponent: () => ImportScreen },
    ImportReview: { getComponent: () => ImportReviewScreen },
    Export: { getComponent: () => ExportScreen },
  },
};
