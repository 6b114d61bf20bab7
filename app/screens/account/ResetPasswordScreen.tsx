import {
  passwordResetSchema,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MIN,
} from '@ironweek/core/accounts/password-reset';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { NewPasswordField } from '../../components/account/NewPasswordField';
import { SubmitFooter } from '../../components/account/SubmitFooter';
import { useRequestError } from '../../components/account/use-request-error';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { showFailureToast } from '../../components/common/failure-toast';
import { createSchemaValidation } from '../../components/common/form/schema-validation';
import { submitForm } from '../../components/common/form/submit-form';
import { useAppForm } from '../../components/common/form/use-app-form';
import { Screen } from '../../components/common/Screen';
import { StepHeading } from '../../components/common/StepHeading';
import { showToast } from '../../components/common/toast';
import { EMAIL_INPUT_PROPS, NEXT_FIELD_PROPS } from '../../components/onboarding/credential-inputs';
import type { ScreenProps } from '../../navigation/param-lists';
import { requestResetCode } from '../../services/api/account';
import { resetPassword } from '../../store/account';

function ResendCodeButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const { mutate: resendCode, isPending } = useMutation({
    mutationFn: requestResetCode,
    onSuccess: () => showToast({ message: t('account.reset.resent'), tone: 'success' }),
    onError: showFailureToast,
  });
  return (
    <Button
      variant="ghost"
      tone="accent"
      size="medium"
      label={t('account.reset.resend')}
      isLoading={isPending}
      onPress={() => resendCode(email)}
    />
  );
}

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { email, isCodeMailed } = route.params;
  const codeRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const { fieldErrors, formError, setRequestError, listeners } = useRequestError(
    'invalid_reset_code',
    'password_too_common',
  );
  const form = useAppForm({
    defaultValues: { email, code: '', newPassword: '' },
    ...createSchemaValidation(passwordResetSchema, {
      code: t('account.reset.codeFormat', { length: RESET_CODE_LENGTH }),
    }),
    listeners,
    onSubmit: ({ value }) => resetPassword(passwordResetSchema.parse(value)).catch(setRequestError),
  });

  const footer = (
    <form.AppForm>
      <SubmitFooter label={t('account.reset.submit')} error={formError} />
    </form.AppForm>
  );

  return (
    <Screen header={<BackHeader />} footer={footer}>
      <StepHeading
        title={t('account.reset.title')}
        subtitle={isCodeMailed ? t('account.reset.mailedSubtitle', { email }) : t('account.reset.issuedSubtitle')}
      />
      {!isCodeMailed && (
        <form.AppField name="email">
          {(field) => (
            <field.TextField
              label={t('onboarding.credentials.email')}
              autoFocus={!email}
              {...EMAIL_INPUT_PROPS}
              {...NEXT_FIELD_PROPS}
              onSubmitEditing={() => codeRef.current?.focus()}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="code">
        {(field) => (
          <field.TextField
            ref={codeRef}
            label={t('account.reset.code')}
            hint={t('account.reset.codeHint', { length: RESET_CODE_LENGTH, minutes: RESET_CODE_LIFETIME_MIN })}
            error={fieldErrors.invalid_reset_code}
            autoFocus={Boolean(email)}
            inputMode="numeric"
            autoComplete="one-time-code"
            {...NEXT_FIELD_PROPS}
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="newPassword">
        {() => (
          <NewPasswordField
            ref={passwordRef}
            error={fieldErrors.password_too_common}
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
      {isCodeMailed && <ResendCodeButton email={email} />}
    </Screen>
  );
}
