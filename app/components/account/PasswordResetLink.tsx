import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsResetMailAvailable } from '../../services/api/account';
import { Button } from '../common/Button';

/** Offers a reset only when the server can mail a code, and otherwise the entry of an operator's code. */
export function PasswordResetLink({ getEmail }: { getEmail: () => string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMailAvailable = useIsResetMailAvailable();
  if (isMailAvailable === undefined) return null;
  return (
    <Button
      variant="ghost"
      tone="accent"
      size="medium"
      label={t(isMailAvailable ? 'account.reset.forgot' : 'account.reset.haveCode')}
      onPress={() => navigation.navigate(isMailAvailable ? 'ForgotPassword' : 'ResetPassword', { email: getEmail() })}
    />
  );
}
