import type { Person } from '@ironweek/core/community/people';
import Ban from '@lucide/icons/icons/ban';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { requestConfirmation } from '../../components/common/confirmation';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { showToast } from '../../components/common/toast';
import { showCommunityFailure } from '../../components/community/community-errors';
import { PersonAvatar } from '../../components/community/PersonAvatar';
import { setUserBlocked, useBlockedUsersQuery } from '../../services/api/people';
import { spacing } from '../../theme/tokens';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useBlockedUsersQuery();
  const unblockLabel = t('community.blocked.unblock');

  async function confirmAndUnblock({ id, displayName: name }: Person) {
    const isConfirmed = await requestConfirmation({
      title: t('community.blocked.confirmTitle', { name }),
      message: t('community.blocked.confirmMessage'),
      confirmLabel: unblockLabel,
    });
    if (!isConfirmed) return;
    await setUserBlocked(id, false);
    showToast({ message: t('community.blocked.unblocked', { name }) });
  }

  return (
    <Screen layout="fixed" header={<BackHeader title={t('community.blocked.title')} />}>
      <PagedList
        query={query}
        getKey={({ id }) => id}
        renderItem={(person) => (
          <Row gap="md" style={{ paddingVertical: spacing.sm }}>
            <PersonAvatar person={person} />
            <Text variant="heading" numberOfLines={2} style={{ flex: 1 }}>
              {person.displayName}
            </Text>
            <Button
              variant="secondary"
              size="medium"
              isRounded
              label={unblockLabel}
              aria-label={t('community.people.actionLabel', { action: unblockLabel, name: person.displayName })}
              onPress={() => confirmAndUnblock(person).catch(showCommunityFailure)}
            />
          </Row>
        )}
        emptyState={
          <EmptyState
            icon={Ban}
            title={t('community.blocked.emptyTitle')}
            message={t('community.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
