import Pencil from '@lucide/icons/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../store/account';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { PersonAvatar } from '../../community/PersonAvatar';
import { NameSheet } from './NameSheet';

export function IdentitySection() {
  const { t } = useTranslation();
  const user = useUser();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Row gap="md">
        <PersonAvatar person={user} size={52} />
        <Column flex={1}>
          <Text variant="heading" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text color="textSecondary" numberOfLines={1}>
            {user.email}
          </Text>
        </Column>
        <IconButton
          icon={Pencil}
          iconSize={18}
          variant="raised"
          label={t('account.settings.editName')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && <NameSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
