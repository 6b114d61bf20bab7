import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasStorageError } from '../../../store/sync-status';
import { spacing } from '../../../theme/tokens';
import { Banner } from '../../common/Banner';

/** Present from a failed storage write until the next successful one, which stores the whole draft. */
export function UnsavedDraftBanner() {
  const { t } = useTranslation();
  if (!useHasStorageError()) return null;
  return (
    <View style={styles.container}>
      <Banner tone="error" title={t('workout.storageFull')} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
