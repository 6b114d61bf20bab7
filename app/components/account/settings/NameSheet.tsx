import { userSchema } from '@ironweek/core/accounts/user';
import { useTranslation } from 'react-i18next';
import { confirmDiscardChanges } from '../../../hooks/use-unsaved-changes-guard';
import { invalidateCommunity } from '../../../services/api/community-cache';
import { updateProfile, useUser } from '../../../store/account';
import { syncNow } from '../../../store/sync-status';
import { createSchemaValidation } from '../../common/form/schema-validation';
import { submitForm } from '../../common/form/submit-form';
import { useAppForm } from '../../common/form/use-app-form';
import { Sheet } from '../../common/Sheet';

const formSchema = userSchema.pick({ displayName: true });

/** It is open while mounted. */
export function NameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const form = useAppForm({
    defaultValues: { displayName },
    ...createSchemaValidation(formSchema),
    async onSubmit({ value }) {
      await updateProfile(formSchema.parse(value));
      onClose();
      // Cached posts and profiles carry the previous name.
      void syncNow().then(() => invalidateCommunity());
    },
  });

  async function requestClose() {
    if (form.state.isDefaultValue || (await confirmDiscardChanges())) onClose();
  }

  return (
    <Sheet isOpen onClose={requestClose} title={t('account.settings.editName')}>
      <form.AppField name="displayName">
        {(field) => (
          <field.TextField
            label={t('onboarding.credentials.name')}
            hint={t('account.settings.nameHint')}
            autoComplete="name"
            autoCapitalize="words"
            enterKeyHint="done"
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t('common.save')} />
      </form.AppForm>
    </Sheet>
  );
}
