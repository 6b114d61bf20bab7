import { MAX_PEOPLE_QUERY_LENGTH } from '@ironweek/core/community/people';
import UserRoundSearch from '@lucide/icons/icons/user-round-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { EmptyState } from '../../components/common/EmptyState';
import { OfflineState } from '../../components/common/OfflineState';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SkeletonList } from '../../components/common/Skeleton';
import { PeopleList } from '../../components/community/PeopleList';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { usePeopleSearchQuery } from '../../services/api/people';
import { useIsOnline } from '../../store/sync-status';
import { spacing } from '../../theme/tokens';

const SEARCH_DELAY_MS = 200;

export function FindPeopleScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const query = usePeopleSearchQuery(searchText);
  const emptyKey = searchText ? 'noMatch' : 'prompt';

  return (
    <Screen layout="fixed" header={<BackHeader title={t('community.people.find')} />}>
      <SearchField
        label={t('community.people.search')}
        maxLength={MAX_PEOPLE_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        style={{ marginHorizontal: spacing.lg, marginBottom: spacing.sm }}
      />
      {isOnline ? (
        <PeopleList
          query={query}
          header={
            !searchText && Boolean(query.data?.length) && <SectionHeader title={t('community.people.suggested')} />
          }
          emptyState={
            query.isPlaceholderData ? (
              <SkeletonList shape="person" />
            ) : (
              <EmptyState
                icon={UserRoundSearch}
                title={t(`community.people.${emptyKey}Title`, { query: searchText })}
                message={t(`community.people.${emptyKey}Message`)}
              />
            )
          }
        />
      ) : (
        <OfflineState />
      )}
    </Screen>
  );
}
