import { signInRequestSchema } from '@ironweek/core/accounts/credentials';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { PasswordResetLink } from '../../components/account/PasswordResetLink';
import { SubmitFooter } from '../../components/account/SubmitFooter';
import { useRequestError } from '../../components/account/use-request-error';
import { BackHeader } from '../../components/common/BackHeader';
import { createSchemaValidation } from '../../components/common/form/schema-validation';
import { submitForm } from '../../components/common/form/submit-form';
import { useAppForm } from '../../components/common/form/use-app-form';
import { Screen } from '../../components/common/Screen';
import { StepHeading } from '../../components/common/StepHeading';
import { EMAIL_INPUT_PROPS, NEXT_FIELD_PROPS } from '../../components/onboarding/credential-inputs';
import type { ScreenProps } from '../../navigation/param-lists';
import { signIn, useExpiredLoginEmail } from '../../store/account';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const expiredLoginEmail = useExpiredLoginEmail();
  const [initialEmail] = useState(route.params?.email ?? expiredLoginEmail ?? '');
  const passwordRef = useRef<TextInput>(null);
  const { formError, setRequestError, listeners } = useRequestError();
  const form = useAppForm({
    defaultValues: { email: initialEmail, password: '' },
    ...createSchemaValidation(signInRequestSchema),
    listeners,
    onSubmit: ({ value }) => signIn(signInRequestSchema.parse(value)).catch(setRequestError),
  });

  const footer = (
    <form.AppForm>
      <SubmitFooter label={t('onboarding.signIn.submit')} error={formError} />
    </form.AppForm>
  );

  return (
    <Screen
      header={
        <BackHeader onBack={() => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Welcome'))} />
      }
      footer={footer}
    >
      <StepHeading
        title={t('onboarding.signIn.title')}
        subtitle={t(expiredLoginEmail ? 'onboarding.signIn.expired' : 'onboarding.signIn.subtitle')}
      />
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            label={t('onboarding.credentials.email')}
            autoFocus={!initialEmail}
            {...EMAIL_INPUT_PROPS}
            {...NEXT_FIELD_PROPS}
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.TextField
            ref={passwordRef}
            label={t('onboarding.credentials.password')}
            autoFocus={Boolean(initialEmail)}
            secureTextEntry
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
      <PasswordResetLink getEmail={() => form.getFieldValue('email')} />
    </Screen>
  );
}
