import { formatInviteCode, type InviteCode } from '@ironweek/core/coach/invite-codes';
import Share from '@lucide/icons/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatInstantDate, formatTime } from '../../../locales/date-formats';
import { usePlatform } from '../../../platform/PlatformProvider';
import { revokeInviteCode } from '../../../services/api/coach-area';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { requestConfirmation } from '../../common/confirmation';
import { showFailureToast } from '../../common/failure-toast';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';

export function InviteCodeCard({ inviteCode }: { inviteCode: InviteCode }) {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const code = formatInviteCode(inviteCode.code);
  const date = formatInstantDate(inviteCode.expiresAt, 'withWeekday');

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: t('coach.codes.confirmTitle', { code }),
      message: t('coach.codes.confirmMessage'),
      confirmLabel: t('coach.codes.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) await revokeInviteCode(inviteCode.code);
  }

  return (
    <Card>
      <Column gap="md">
        <Column gap="xxs">
          <Text variant="display" align="center" selectable isFixedLayout style={styles.code}>
            {code}
          </Text>
          <Text color="textSecondary" align="center">
            {t('coach.codes.expires', { date, time: formatTime(inviteCode.expiresAt) })}
          </Text>
        </Column>
        <Row gap="sm">
          <Button
            variant="secondary"
            size="medium"
            label={t('coach.codes.revoke')}
            aria-label={t('coach.codes.revokeLabel', { code })}
            onPress={() => confirmRevocation().catch(showFailureToast)}
            style={styles.button}
          />
          <Button
            variant="tinted"
            size="medium"
            icon={Share}
            label={t('common.share')}
            aria-label={t('coach.codes.shareLabel', { code })}
            onPress={() => sharing.shareText(t('coach.codes.shareText', { code, date })).catch(showFailureToast)}
            style={styles.button}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 1.5 }, button: { flex: 1 } });
