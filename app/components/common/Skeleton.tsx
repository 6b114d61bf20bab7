import { range } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Card } from './Card';
import { Column, Row } from './Stack';

/** It starts dim, so a load of a few frames does not flash. */
const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.45 }, to: { opacity: 1 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

const TITLE_WIDTHS = ['52%', '68%', '44%'] as const;

function Block(style: Pick<ViewStyle, 'width' | 'height' | 'flex' | 'borderRadius' | 'opacity'>) {
  const { colors } = useTheme();
  return <View style={{ borderRadius: radii.pill, backgroundColor: colors.track, ...style }} />;
}

function Panel(size: Pick<ViewStyle, 'height' | 'flex'>) {
  return <Block borderRadius={radii.md} opacity={0.5} {...size} />;
}

function TextLines({ index }: { index: number }) {
  return (
    <Column gap="sm">
      <Block width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={14} />
      <Block width="30%" height={10} />
    </Column>
  );
}

function PersonLines({ index, avatarSize = 40 }: { index: number; avatarSize?: number }) {
  return (
    <Row gap="md">
      <Block width={avatarSize} height={avatarSize} />
      <Column flex={1}>
        <TextLines index={index} />
      </Column>
    </Row>
  );
}

export type SkeletonShape = 'card' | 'group' | 'row' | 'person' | 'post' | 'profile' | 'button';

function SkeletonItem({ shape, index, cardHeight }: { shape: SkeletonShape; index: number; cardHeight: number }) {
  switch (shape) {
    case 'card':
      return (
        <Card style={[styles.cards, { height: cardHeight }]}>
          <TextLines index={index} />
          <Panel flex={1} />
        </Card>
      );
    case 'group':
    case 'row':
      return <TextLines index={index} />;
    case 'person':
      return <PersonLines index={index} />;
    case 'post':
      return (
        <Card style={styles.cards}>
          <PersonLines index={index} />
          <Block width="85%" height={12} />
          <Panel height={110} />
        </Card>
      );
    case 'profile':
      return index === 0 ? <PersonLines index={index} avatarSize={72} /> : <Panel height={72} />;
    case 'button':
      return <Panel height={sizes.button} />;
  }
}

interface SkeletonListProps {
  /** `group` is a `ListGroup`; `row` and `person` are rows without a card. */
  shape?: SkeletonShape;
  itemCount?: number;
  /** Applies to the `card` shape. */
  cardHeight?: number;
}

/** A loading state with the outline of its content. */
export function SkeletonList({ shape = 'card', itemCount, cardHeight = 140 }: SkeletonListProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const hasRows = shape === 'group' || shape === 'row' || shape === 'person';
  const Container = shape === 'group' ? Card : View;

  return (
    <Animated.View
      accessible
      tabIndex={0}
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      style={!isMotionReduced && PULSE_ANIMATION}
    >
      <Container style={hasRows ? styles.rows : styles.cards}>
        {range(itemCount ?? (hasRows ? 5 : 3)).map((index) => (
          <SkeletonItem key={index} shape={shape} index={index} cardHeight={cardHeight} />
        ))}
      </Container>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  rows: { gap: spacing.xl, paddingVertical: spacing.lg },
});
