import { DELETION_CONFIRMATION } from '@ironweek/core/accounts/credentials';
import { useMutation } from '@tanstack/react-query';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import Handshake from '@lucide/icons/icons/handshake';
import MessagesSquare from '@lucide/icons/icons/messages-square';
import Smartphone from '@lucide/icons/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { StepHeading } from '../../components/common/StepHeading';
import { TextField } from '../../components/common/TextField';
import { showToast } from '../../components/common/toast';
import type { ScreenProps } from '../../navigation/param-lists';
import { requestAccountDeletion } from '../../services/api/account';
import { getErrorMessage } from '../../services/api/error-message';
import { removeDeletedAccount, useUser } from '../../store/account';

const EFFECTS = [
  { key: 'data', icon: Dumbbell },
  { key: 'community', icon: MessagesSquare },
  { key: 'coach', icon: Handshake },
  { key: 'devices', icon: Smartphone },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const { email, premium } = useUser();
  const [typedText, setTypedText] = useState('');
  const confirmation = typedText.trim();
  const {
    mutate: deleteAccount,
    error,
    isPending,
  } = useMutation({
    async mutationFn() {
      await requestAccountDeletion(confirmation);
      await removeDeletedAccount();
      showToast({ message: t('account.deletion.done') });
    },
  });

  const footer = (
    <>
      {error && <Banner tone="error" title={getErrorMessage(error)} />}
      <TextField
        label={t('account.deletion.confirmation', { word: DELETION_CONFIRMATION })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Button
        tone="error"
        label={t('account.deletion.submit')}
        disabled={confirmation !== DELETION_CONFIRMATION}
        isLoading={isPending}
        onPress={() => deleteAccount()}
      />
    </>
  );

  return (
    <Screen header={<BackHeader title={t('account.deletion.title')} />} footer={footer}>
      <StepHeading title={t('account.deletion.headline')} subtitle={t('account.deletion.subtitle', { email })} />
      <ListGroup footnote={premium ? t('account.deletion.premiumNote') : undefined}>
        {EFFECTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`account.deletion.effects.${key}.title`)}
            subtitle={t(`account.deletion.effects.${key}.text`)}
          />
        ))}
      </ListGroup>
      <Button
        variant="ghost"
        tone="accent"
        size="medium"
        label={t('account.deletion.exportFirst')}
        onPress={() => navigation.navigate('Export')}
      />
    </Screen>
  );
}
