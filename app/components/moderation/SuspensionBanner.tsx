import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useAccountStandingQuery } from '../../services/api/moderation';
import { useUser } from '../../store/account';
import { Banner } from '../common/Banner';

function SuspensionDetails() {
  const { t } = useTranslation();
  const suspension = useAccountStandingQuery().data?.suspension;
  const sentences = compact([
    suspension && t(`moderation.suspension.reason.${suspension.reason}`),
    suspension?.note && t('community.quotation', { text: suspension.note }),
    t('moderation.suspension.effects'),
  ]);
  return <Banner tone="warning" title={t('moderation.suspension.title')} message={sentences.join(' ')} />;
}

/** Tells a suspended user why, and renders nothing for any other. */
export function SuspensionBanner() {
  return useUser().status === 'suspended' ? <SuspensionDetails /> : null;
}
