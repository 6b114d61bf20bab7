import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';

export function ImportHistoryButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="ghost"
      size="medium"
      label={t('transfer.importLink')}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
