import type { Client } from '@ironweek/core/coach/clients';
import type { CoachScope } from '@ironweek/core/coach/links';
import Lock from '@lucide/icons/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../common/EmptyState';
import { getFirstName } from '../coach-text';

export function NotSharedState({ client, scope }: { client: Client; scope: CoachScope }) {
  const { t } = useTranslation();
  const title = t(`coach.client.notShared.${scope}`, { name: getFirstName(client) });
  return <EmptyState icon={Lock} title={title} message={t('coach.client.notSharedMessage')} />;
}
