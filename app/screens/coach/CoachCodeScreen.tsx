import {
  INVITE_CODE_LIFETIME_DAYS,
  inviteCodeInputSchema,
  MAX_INVITE_CODE_INPUT_LENGTH,
} from '@ironweek/core/coach/invite-codes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkHeading } from '../../components/coach/link/LinkHeading';
import { BackHeader } from '../../components/common/BackHeader';
import { SubmitButton } from '../../components/common/form/BoundFields';
import { createSchemaValidation } from '../../components/common/form/schema-validation';
import { submitForm } from '../../components/common/form/submit-form';
import { useAppForm } from '../../components/common/form/use-app-form';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import type { ScreenProps } from '../../navigation/param-lists';
import { submitInviteCode } from '../../services/api/coach-link';
import { getErrorMessage } from '../../services/api/error-message';
import { useIsOnline } from '../../store/sync-status';
import { fontFamilies } from '../../theme/tokens';

export function CoachCodeScreen({ navigation }: ScreenProps<'CoachCode'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [errorMessage, setErrorMessage] = useState<string>();
  const form = useAppForm({
    defaultValues: { code: '' },
    ...createSchemaValidation(inviteCodeInputSchema),
    listeners: { onChange: () => setErrorMessage(undefined) },
    onSubmit: ({ value }) =>
      submitInviteCode(value.code).then(
        () => navigation.isFocused() && navigation.replace('CoachLink'),
        (error: unknown) => setErrorMessage(getErrorMessage(error)),
      ),
  });

  const footer = (
    <form.AppForm>
      <SubmitButton label={t('common.continue')} disabled={!isOnline} />
    </form.AppForm>
  );
  return (
    <Screen header={<BackHeader title={t('coach.code.title')} />} footer={footer}>
      {!isOnline && <OfflineBanner />}
      <LinkHeading title={t('coach.code.heading')} message={t('coach.code.intro')} />
      <form.AppField name="code">
        {(field) => (
          <field.TextField
            label={t('coach.code.label')}
            placeholder={t('coach.code.placeholder')}
            error={errorMessage}
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            maxLength={MAX_INVITE_CODE_INPUT_LENGTH}
            returnKeyType="go"
            onSubmitEditing={() => submitForm(form)}
            inputStyle={styles.input}
          />
        )}
      </form.AppField>
      <Text variant="caption" color="textSecondary">
        {t('coach.code.hint', { count: INVITE_CODE_LIFETIME_DAYS })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 64, fontFamily: fontFamilies.bold, fontSize: 26, letterSpacing: 2, textAlign: 'center' },
});
