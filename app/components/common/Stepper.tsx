import { roundToDecimals } from '@ironweek/core/common/math';
import { clamp } from 'es-toolkit/math';
import Minus from '@lucide/icons/icons/minus';
import Plus from '@lucide/icons/icons/plus';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { formatNumber } from '../../locales/number-formats';
import { createStyles } from '../../theme/create-styles';
import { radii } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  /** The accessible name. The buttons are named "Increase {label}" and "Decrease {label}". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = formatNumber,
  style,
}: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const changeValue = (delta: number) => onChange(clamp(roundToDecimals(value + delta, 3), min, max));
  return (
    <Row role="group" aria-label={label} justify="space-between" style={[styles.stepper, style]}>
      <IconButton
        icon={Minus}
        iconSize={18}
        color="textPrimary"
        label={t('common.field.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Text aria-live="polite" variant="heading" align="center" isFixedLayout style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon={Plus}
        iconSize={18}
        color="textPrimary"
        label={t('common.field.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: { borderRadius: radii.md, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.raised },
  value: { minWidth: 40 },
}));
