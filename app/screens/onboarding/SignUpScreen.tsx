import { signUpRequestSchema } from '@ironweek/core/accounts/credentials';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { NewPasswordField } from '../../components/account/NewPasswordField';
import { SubmitFooter } from '../../components/account/SubmitFooter';
import { useRequestError } from '../../components/account/use-request-error';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { createSchemaValidation } from '../../components/common/form/schema-validation';
import { submitForm } from '../../components/common/form/submit-form';
import { useAppForm } from '../../components/common/form/use-app-form';
import { Screen } from '../../components/common/Screen';
import { StepHeading } from '../../components/common/StepHeading';
import { EMAIL_INPUT_PROPS, NEXT_FIELD_PROPS } from '../../components/onboarding/credential-inputs';
import type { ScreenProps } from '../../navigation/param-lists';
import { signUp } from '../../store/account';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const { fieldErrors, formError, setRequestError, listeners } = useRequestError('email_taken', 'password_too_common');
  const form = useAppForm({
    defaultValues: { displayName: '', email: '', password: '', ...route.params },
    ...createSchemaValidation(signUpRequestSchema),
    listeners,
    onSubmit: ({ value }) => signUp(signUpRequestSchema.parse(value)).catch(setRequestError),
  });

  const footer = (
    <form.AppForm>
      <SubmitFooter label={t('onboarding.signUp.submit')} error={formError} />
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
            error={fieldErrors.email_taken}
            {...EMAIL_INPUT_PROPS}
            {...NEXT_FIELD_PROPS}
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </form.AppField>
      {fieldErrors.email_taken ? (
        <Button
          variant="tinted"
          size="medium"
          label={t('onboarding.signUp.signInInstead')}
          onPress={() => navigation.navigate('SignIn', { email: form.getFieldValue('email') })}
        />
      ) : null}
      <form.AppField name="password">
        {() => (
          <NewPasswordField
            ref={passwordRef}
            label={t('onboarding.credentials.password')}
            error={fieldErrors.password_too_common}
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
    </Screen>
  );
}
