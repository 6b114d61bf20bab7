import { MIN_PASSWORD_LENGTH, signUpRequestSchema } from '@ironweek/core/accounts/credentials';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { BackHeader } from '../../components/common/BackHeader';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { createSchemaValidation } from '../../components/common/form/schema-validation';
import { useAppForm } from '../../components/common/form/use-app-form';
import { Screen } from '../../components/common/Screen';
import { EMAIL_INPUT_PROPS, NEXT_FIELD_PROPS } from '../../components/onboarding/credential-inputs';
import { StepHeading } from '../../components/onboarding/StepHeading';
import type { ScreenProps } from '../../navigation/param-lists';
import { hasErrorCode } from '../../services/api/api-error';
import { getErrorMessage } from '../../services/api/error-message';
import { signUp } from '../../store/account';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const [requestError, setRequestError] = useState<unknown>(null);
  const form = useAppForm({
    defaultValues: { displayName: '', email: '', password: '', ...route.params },
    ...createSchemaValidation(signUpRequestSchema),
    listeners: { onChange: () => setRequestError(null) },
    onSubmit: ({ value }) => signUp(signUpRequestSchema.parse(value)).catch(setRequestError),
  });

  const errorMessage = requestError === null ? undefined : getErrorMessage(requestError);
  const emailError = hasErrorCode(requestError, 'email_taken') ? errorMessage : undefined;
  const passwordError = hasErrorCode(requestError, 'password_too_common') ? errorMessage : undefined;

  const footer = (
    <form.AppForm>
      {errorMessage !== undefined && !emailError && !passwordError && <Banner tone="error" title={errorMessage} />}
      <form.SubmitButton label={t('onboarding.signUp.submit')} />
    </form.AppForm>
  );

  return (
    <Screen header={<BackHeader />} footer={footer}>
      <StepHeading title={t('onboarding.signUp.title')} subtitle={t('onboarding.signUp.subtitle')} />
      <form.AppField name="displayName">
        {(field) => (
          <field.TextField
            label={t('onboarding.credentials.name')}
            autoFocus
            autoComplete="name"
            autoCapitalize="words"
            {...NEXT_FIELD_PROPS}
            onSubmitEditing={() => emailRef.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            ref={emailRef}
            label={t('onboarding.credentials.email')}
            error={emailError}
            {...EMAIL_INPUT_PROPS}
            {...NEXT_FIELD_PROPS}
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </form.AppField>
      {emailError ? (
        <Button
          variant="tinted"
          size="medium"
          label={t('onboarding.signUp.signInInstead')}
          onPress={() => navigation.navigate('SignIn', { email: form.getFieldValue('email') })}
        />
      ) : null}
      <form.AppField name="password">
        {(field) => (
          <field.TextField
            ref={passwordRef}
            label={t('onboarding.credentials.password')}
            hint={t('onboarding.signUp.passwordHint', { minimum: MIN_PASSWORD_LENGTH })}
            error={passwordError}
            secureTextEntry
            autoComplete="new-password"
            enterKeyHint="go"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
    </Screen>
  );
}
