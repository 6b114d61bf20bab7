import { passwordChangeSchema } from '@ironweek/core/accounts/credentials';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { NewPasswordField } from '../../components/account/NewPasswordField';
import { SubmitFooter } from '../../components/account/SubmitFooter';
import { useRequestError } from '../../components/account/use-request-error';
import { BackHeader } from '../../components/common/BackHeader';
import { createSchemaValidation } from '../../components/common/form/schema-validation';
import { submitForm } from '../../components/common/form/submit-form';
import { useAppForm } from '../../components/common/form/use-app-form';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { showToast } from '../../components/common/toast';
import { NEXT_FIELD_PROPS } from '../../components/onboarding/credential-inputs';
import type { ScreenProps } from '../../navigation/param-lists';
import { changePassword } from '../../services/api/account';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const newPasswordRef = useRef<TextInput>(null);
  const { fieldErrors, formError, setRequestError, listeners } = useRequestError(
    'incorrect_password',
    'password_too_common',
  );
  const form = useAppForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    ...createSchemaValidation(passwordChangeSchema),
    listeners,
    onSubmit: ({ value }) => changePassword(value).then(handleChanged, setRequestError),
  });

  function handleChanged() {
    showToast({ message: t('account.password.changed'), tone: 'success' });
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <form.AppForm>
      <SubmitFooter label={t('account.password.change')} error={formError} />
    </form.AppForm>
  );

  return (
    <Screen header={<BackHeader title={t('account.password.change')} />} footer={footer}>
      <Text color="textSecondary">{t('account.password.changeNote')}</Text>
      <form.AppField name="currentPassword">
        {(field) => (
          <field.TextField
            label={t('account.password.current')}
            error={fieldErrors.incorrect_password}
            autoFocus
            secureTextEntry
            autoComplete="current-password"
            {...NEXT_FIELD_PROPS}
            onSubmitEditing={() => newPasswordRef.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="newPassword">
        {() => (
          <NewPasswordField
            ref={newPasswordRef}
            error={fieldErrors.password_too_common}
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
    </Screen>
  );
}
