import Plus from '@lucide/icons/icons/plus';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';
import { BelowFold } from '../../common/BelowFold';
import { Button } from '../../common/Button';
import { Column } from '../../common/Stack';
import { EMPTY_LIBRARY_FILTER, type LibraryFilter } from './use-library-filter';

interface ResultsFooterProps {
  query: string;
  hiddenCount: number;
  onChangeFilter: (filter: LibraryFilter) => void;
  onCreate?: (name: string) => void;
}

const FooterActions = memo(function FooterActions({
  query,
  hiddenCount,
  onChangeFilter,
  onCreate,
}: ResultsFooterProps) {
  const { t } = useTranslation();
  const name = query.trim();

  return (
    <Column gap="sm" align="center" style={styles.footer}>
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          size="medium"
          label={t('exercises.filter.showHidden', { count: hiddenCount })}
          onPress={() => onChangeFilter(EMPTY_LIBRARY_FILTER)}
        />
      )}
      {onCreate && (
        <Button
          variant="tinted"
          size="medium"
          icon={Plus}
          label={name ? t('exercises.createNamed', { name }) : t('exercises.addOwn')}
          onPress={() => onCreate(name)}
          style={styles.createButton}
        />
      )}
    </Column>
  );
});

/** Renders after the results are painted. Deferring `query` in the list's parent would render the list twice. */
export function ResultsFooter({ query, hiddenCount, ...props }: ResultsFooterProps) {
  const deferredQuery = useDeferredValue(query);
  const deferredHiddenCount = useDeferredValue(hiddenCount);
  return (
    <BelowFold>
      <FooterActions query={deferredQuery} hiddenCount={deferredHiddenCount} {...props} />
    </BelowFold>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  createButton: { maxWidth: '100%' },
});
