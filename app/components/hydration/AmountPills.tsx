import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../locales/number-formats';
import { spacing } from '../../theme/tokens';
import { Pill } from '../common/Pill';
import { Row } from '../common/Stack';

interface AmountPillsProps {
  amountsMl: readonly number[];
  selectedMl: number | null;
  onSelect: (ml: number) => void;
}

/** Shortcuts that fill a field of millilitres. */
export function AmountPills({ amountsMl, selectedMl, onSelect }: AmountPillsProps) {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.row}>
      {amountsMl.map((ml) => (
        <Pill
          key={ml}
          label={t('hydration.amount', { amount: formatNumber(ml) })}
          isSelected={ml === selectedMl}
          onPress={() => onSelect(ml)}
          style={styles.pill}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: spacing.sm }, pill: { flexGrow: 1 } });
