import { resetCodeRequestSchema } from '@ironweek/core/accounts/password-reset';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../../components/account/SubmitFooter';
import { useRequestError } from '../../components/account/use-request-error';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { createSchemaValidation } from '../../components/common/form/schema-validation';
import { submitForm } from '../../components/common/form/submit-form';
import { useAppForm } from '../../components/common/form/use-app-form';
import { Screen } from '../../components/common/Screen';
import { StepHeading } from '../../components/common/StepHeading';
import { EMAIL_INPUT_PROPS } from '../../components/onboarding/credential-inputs';
import type { ScreenProps } from '../../navigation/param-lists';
import { requestResetCode } from '../../services/api/account';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const { formError, setRequestError, listeners } = useRequestError();
  const form = useAppForm({
    defaultValues: { email: route.params.email },
    ...createSchemaValidation(resetCodeRequestSchema),
    listeners,
    onSubmit: ({ value }) => sendCode(resetCodeRequestSchema.parse(value).email).catch(setRequestError),
  });

  async function sendCode(email: string) {
    await requestResetCode(email);
    navigation.navigate('ResetPassword', { email, isCodeMailed: true });
  }

  const footer = (
    <form.AppForm>
      <SubmitFooter label={t('account.reset.send')} error={formError} />
    </form.AppForm>
  );

  return (
    <Screen header={<BackHeader />} footer={footer}>
      <StepHeading title={t('account.reset.requestTitle')} subtitle={t('account.reset.requestSubtitle')} />
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            label={t('onboarding.credentials.email')}
            autoFocus
            {...EMAIL_INPUT_PROPS}
            enterKeyHint="send"
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
      <Button
        variant="ghost"
        tone="accent"
        size="medium"
        label={t('account.reset.haveCode')}
        onPress={() => navigation.navigate('ResetPassword', { email: form.getFieldValue('email') })}
      />
    </Screen>
  );
}
