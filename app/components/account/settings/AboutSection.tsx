import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import BookOpen from '@lucide/icons/icons/book-open';
import Info from '@lucide/icons/icons/info';
import Stethoscope from '@lucide/icons/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup title={t('account.settings.about')}>
      <ListRow
        icon={Stethoscope}
        title={t('account.disclaimer.title')}
        onPress={() => navigation.navigate('MedicalDisclaimer')}
      />
      <ListRow icon={BookOpen} title={t('account.credits.title')} onPress={() => navigation.navigate('DataCredits')} />
      <ListRow icon={Info} title={t('account.settings.version')} value={Constants.expoConfig?.version} />
    </ListGroup>
  );
}
