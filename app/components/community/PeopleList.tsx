import type { ListedPerson } from '@ironweek/core/community/people';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../services/api/paged-query';
import { useUser } from '../../store/account';
import { spacing } from '../../theme/tokens';
import { PagedList } from '../common/PagedList';
import { Row } from '../common/Stack';
import { FollowButton } from './FollowButton';
import { PersonLink } from './PersonLink';

interface PeopleListProps {
  query: PagedQuery<ListedPerson>;
  emptyState: ReactElement;
  header?: ReactNode;
}

export function PeopleList(props: PeopleListProps) {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <PagedList
      {...props}
      getKey={({ id }) => id}
      renderItem={(person) => (
        <Row gap="md" style={{ paddingVertical: spacing.sm }}>
          <PersonLink person={person} caption={person.isFollower ? t('community.people.followsYou') : undefined} />
          {person.id !== user.id && <FollowButton person={person} />}
        </Row>
      )}
    />
  );
}
