import Apple from '@lucide/icons/icons/apple';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import PersonStanding from '@lucide/icons/icons/person-standing';
import Shapes from '@lucide/icons/icons/shapes';
import Type from '@lucide/icons/icons/type';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { IconTile } from '../../components/common/IconTile';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';

const CREDITS = [
  { key: 'foods', icon: Apple },
  { key: 'exercises', icon: Dumbbell },
  { key: 'bodyMap', icon: PersonStanding },
  { key: 'icons', icon: Shapes },
  { key: 'typeface', icon: Type },
] as const;

export function DataCreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('account.credits.title')} />}>
      <ListGroup>
        {CREDITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone="accent" />}
            title={t(`account.credits.${key}.title`)}
            subtitle={t(`account.credits.${key}.text`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
