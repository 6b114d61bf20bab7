import type { InjuryWarningDetails } from '@ironweek/core/injuries/injury-warning';
import Info from '@lucide/icons/icons/info';
import TriangleExclamationPoint from '@lucide/icons/icons/triangle-exclamation-point';
import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { formatInjuryWarning } from './injury-text';

/** One line such as "Loads injured knee". A recovering injury is shown in a neutral colour. */
export const InjuryWarning = memo(function InjuryWarning({ warning }: { warning: InjuryWarningDetails | null }) {
  if (!warning) return null;
  const isActive = warning.status === 'active';
  const color = isActive ? 'warning' : 'textSecondary';
  return (
    <Row gap="xs">
      <Icon icon={isActive ? TriangleExclamationPoint : Info} color={color} size={14} />
      <Text variant="caption" weight="medium" color={color} numberOfLines={2} style={styles.text}>
        {formatInjuryWarning(warning)}
      </Text>
    </Row>
  );
}, isEqual);

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
