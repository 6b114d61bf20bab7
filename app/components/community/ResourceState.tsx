import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import EyeOff from '@lucide/icons/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../services/api/api-error';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../common/EmptyState';
import { QueryState } from '../common/QueryState';
import { SkeletonList, type SkeletonShape } from '../common/Skeleton';
import { Column } from '../common/Stack';

interface ResourceStateProps<Data> {
  query: UseQueryResult<Data>;
  skeletonShape: SkeletonShape;
  unavailableTitle: string;
  children: (data: Data) => ReactNode;
}

/** Like `QueryState`, but cached data is withdrawn once the server answers `not_found`, as it does after a block. */
export function ResourceState<Data>({ query, skeletonShape, unavailableTitle, children }: ResourceStateProps<Data>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState
        icon={EyeOff}
        title={unavailableTitle}
        action={{ label: t('community.goBack'), onPress: navigation.goBack }}
      />
    );
  }
  const skeleton = (
    <Column style={{ paddingHorizontal: spacing.lg }}>
      <SkeletonList shape={skeletonShape} itemCount={skeletonShape === 'post' ? 1 : 4} />
    </Column>
  );
  return (
    <QueryState query={query} skeleton={skeleton}>
      {children}
    </QueryState>
  );
}
