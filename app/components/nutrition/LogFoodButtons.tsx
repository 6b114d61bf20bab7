import { suggestMealType, type MealSlot } from '@ironweek/core/nutrition/meal-entries';
import { useNavigation } from '@react-navigation/native';
import ScanLine from '@lucide/icons/icons/scan-line';
import Search from '@lucide/icons/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';

/** Without `meal`, the time of the press selects one. */
export function LogFoodButtons({ date, meal }: Pick<MealSlot, 'date'> & Partial<MealSlot>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getSlot = () => ({ date, meal: meal ?? suggestMealType(new Date().getHours()) });
  return (
    <Row gap="md" align="stretch">
      <Button
        variant="secondary"
        icon={Search}
        label={t('nutrition.addFood')}
        onPress={() => navigation.navigate('AddFood', getSlot())}
        style={styles.button}
      />
      <Button
        icon={ScanLine}
        label={t('nutrition.scan.title')}
        onPress={() => navigation.navigate('ScanPlate', getSlot())}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
