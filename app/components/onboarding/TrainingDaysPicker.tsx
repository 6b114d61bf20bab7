import { range } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme/create-styles';
import { OptionGroup } from '../common/OptionGroup';
import { Row } from '../common/Stack';
import type { PickerProps } from './picker-props';

const DAY_COUNTS = range(1, 8);

function WeekBars({ filledCount }: { filledCount: number }) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      {DAY_COUNTS.map((position) => (
        <View key={position} style={[styles.bar, position <= filledCount && styles.filledBar]} />
      ))}
    </Row>
  );
}

export function TrainingDaysPicker(props: PickerProps<number>) {
  const { t } = useTranslation();
  const options = DAY_COUNTS.map((count) => ({
    value: count,
    title: t('onboarding.days.option', { count }),
    leading: <WeekBars filledCount={count} />,
  }));
  return <OptionGroup label={t('onboarding.days.label')} options={options} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  bar: { width: 6, height: 20, borderRadius: 2.5, backgroundColor: colors.track },
  filledBar: { backgroundColor: colors.accent },
}));
