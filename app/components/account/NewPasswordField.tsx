import { MIN_PASSWORD_LENGTH } from '@ironweek/core/accounts/credentials';
import { useTranslation } from 'react-i18next';
import { BoundTextField } from '../common/form/BoundFields';
import type { TextFieldProps } from '../common/TextField';

/** The field of a `form.AppField` that takes a new password. It is the last field of its form. */
export function NewPasswordField(props: Partial<Pick<TextFieldProps, 'ref' | 'label' | 'error' | 'onSubmitEditing'>>) {
  const { t } = useTranslation();
  return (
    <BoundTextField
      label={t('account.password.new')}
      hint={t('onboarding.signUp.passwordHint', { minimum: MIN_PASSWORD_LENGTH })}
      secureTextEntry
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
