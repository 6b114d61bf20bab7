import Ellipsis from '@lucide/icons/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { PressableScale } from '../common/PressableScale';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

const MAX_DISPLAY_TITLE_LENGTH = 26;

interface HeroCardProps {
  overline: string;
  overlineColor?: ColorName;
  title: string;
  subtitle: string;
  /** Makes the title and subtitle a button. */
  onPress?: () => void;
  onOpenMenu?: () => void;
  children?: ReactNode;
}

/** The frame of the main card on Today. */
export function HeroCard({
  overline,
  overlineColor = 'accent',
  title,
  subtitle,
  onPress,
  onOpenMenu,
  children,
}: HeroCardProps) {
  const { t } = useTranslation();
  const heading = (
    <Column gap="xxs">
      <Text variant="overline" color={overlineColor} style={styles.overline}>
        {overline}
      </Text>
      <Text role="heading" variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'value' : 'display'} numberOfLines={3}>
        {title}
      </Text>
      <Text color="textSecondary">{subtitle}</Text>
    </Column>
  );
  return (
    <Card style={styles.card}>
      {onPress ? <PressableScale onPress={onPress}>{heading}</PressableScale> : heading}
      {onOpenMenu && (
        <IconButton icon={Ellipsis} label={t('today.menu.title')} onPress={onOpenMenu} style={styles.menu} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  overline: { marginBottom: spacing.xxs, paddingRight: spacing.xxl },
  menu: { position: 'absolute', top: spacing.xxs, right: 6 },
});
