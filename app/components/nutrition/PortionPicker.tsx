import type { Portion } from '@ironweek/core/nutrition/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { formatGrams } from '../../locales/nutrition-formats';
import { spacing } from '../../theme/tokens';
import { Pill } from '../common/Pill';
import { Row } from '../common/Stack';

interface PortionPickerProps {
  portions: readonly Portion[];
  /** Null stands for grams. */
  value: Portion | null;
  onChange: (portion: Portion | null) => void;
}

export function PortionPicker({ portions, value, onChange }: PortionPickerProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
    >
      <Row role="radiogroup" aria-label={t('nutrition.amount.unit')} gap="sm" style={styles.options}>
        {[null, ...portions].map((portion) => (
          <Pill
            key={portion?.label ?? ''}
            role="radio"
            label={
              portion
                ? t('nutrition.amount.portion', { portion: portion.label, grams: formatGrams(portion.grams) })
                : t('nutrition.amount.grams')
            }
            isSelected={portion?.label === value?.label}
            onPress={() => onChange(portion)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  options: { paddingHorizontal: spacing.lg },
});
