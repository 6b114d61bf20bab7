import { userSchema } from '@ironweek/core/accounts/user';
import { useTranslation } from 'react-i18next';
import { invalidateCommunity } from '../../../services/api/community-cache';
import { updateProfile, useUser } from '../../../store/account';
import { syncNow } from '../../../store/sync-status';
import { showFailureToast } from '../../common/failure-toast';
import { createSchemaValidation } from '../../common/form/schema-validation';
import { useAppForm } from '../../common/form/use-app-form';
import { Sheet, type SheetProps } from '../../common/Sheet';
import { Column } from '../../common/Stack';

const formSchema = userSchema.pick({ displayName: true });

function NameForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const form = useAppForm({
    defaultValues: { displayName },
    ...createSchemaValidation(formSchema),
    onSubmit: ({ value }) => updateProfile(formSchema.parse(value)).then(onSaved, showFailureToast),
  });
  return (
    <Column gap="lg">
      <form.AppField name="displayName">
        {(field) => (
          <field.TextField
            label={t('onboarding.credentials.name')}
            hint={t('account.settings.nameHint')}
            autoComplete="name"
            autoCapitalize="words"
            enterKeyHint="done"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t('common.save')} />
      </form.AppForm>
    </Column>
  );
}

export function NameSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation();

  function handleSaved() {
    onClose();
    // Cached posts and profiles carry the previous name.
    void syncNow().then(() => invalidateCommunity());
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('account.settings.editName')}>
      <NameForm onSaved={handleSaved} />
    </Sheet>
  );
}
