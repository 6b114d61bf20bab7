import Link from '@lucide/icons/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../theme/create-styles';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

interface EditorItemCardProps {
  handle: ReactNode;
  isInSuperset: boolean;
  /** Draws the link to the next card. */
  continuesSuperset: boolean;
  children: ReactNode;
}

export function EditorItemCard({ handle, isInSuperset, continuesSuperset, children }: EditorItemCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Card padding="none" style={[styles.card, isInSuperset && styles.superset]}>
        {handle}
        <Column flex={1}>{children}</Column>
      </Card>
      {continuesSuperset && (
        <Row gap="xs" justify="center">
          <Icon icon={Link} color="accent" size={12} />
          <Text variant="caption" weight="medium" color="accent">
            {t('routines.editor.superset')}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ tintBorders }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  superset: { borderColor: tintBorders.accent },
}));
