import { useNavigation } from '@react-navigation/native';
import Crown from '@lucide/icons/icons/crown';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../store/account';
import { Card } from '../../common/Card';
import { Emblem } from '../../common/Emblem';
import { ListRow } from '../../common/ListRow';

export function PremiumCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { premium } = useUser();
  return (
    <Card tone="record" padding="none">
      <ListRow
        leading={<Emblem icon={Crown} tone="record" size={36} />}
        title={t('account.premium.name')}
        subtitle={t('account.premium.teaser')}
        value={premium ? t('account.premium.active') : undefined}
        onPress={() => navigation.navigate('Premium')}
      />
    </Card>
  );
}
