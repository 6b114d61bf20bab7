import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackHeader } from '../../components/common/BackHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import type { MetricsSection } from '../../navigation/routes/metrics';
import { spacing } from '../../theme/tokens';

const SECTIONS: MetricsSection[] = ['log', 'trends'];

export function MetricsHeader({
  section,
  onChange,
}: {
  section: MetricsSection;
  onChange: (section: MetricsSection) => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <BackHeader title={t('metrics.title')} />
      <SegmentedControl
        role="tab"
        label={t('metrics.title')}
        options={SECTIONS.map((value) => ({ value, label: t(`metrics.sections.${value}`) }))}
        value={section}
        onChange={(nextSection) => nextSection !== section && onChange(nextSection)}
        style={styles.sections}
      />
    </>
  );
}

const styles = StyleSheet.create({ sections: { marginHorizontal: spacing.lg, marginBottom: spacing.sm } });
