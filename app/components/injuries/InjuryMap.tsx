import { listInjuredAreas, type InjuryState } from '@ironweek/core/injuries/injury-warning';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme/use-theme';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import type { BodyPart } from '../exercises/body-map/body-parts';
import { BodyMap } from '../exercises/body-map/BodyMap';
import { getBodyAreaLabel } from '../exercises/exercise-labels';

const LEGEND = [
  { status: 'active', color: 'warning' },
  { status: 'recovering', color: 'accent' },
] as const;

/** The body with its active and recovering areas marked and named. */
export function InjuryMap({ injuries }: { injuries: readonly InjuryState[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const groups = LEGEND.map((entry) => ({ ...entry, bodyAreas: listInjuredAreas(injuries, entry.status) })).filter(
    ({ bodyAreas }) => bodyAreas.length > 0,
  );
  if (groups.length === 0) return null;

  function getPartColor({ bodyArea }: BodyPart): string | undefined {
    const group = bodyArea && groups.find(({ bodyAreas }) => bodyAreas.includes(bodyArea));
    return group && colors[group.color];
  }

  return (
    <Card>
      <Row gap="md">
        <BodyMap height={180} getPartColor={getPartColor} />
        <Column flex={1} gap="md">
          {groups.map(({ status, color, bodyAreas }) => (
            <Column key={status} gap="xxs">
              <Text variant="overline" color={color} isFixedLayout>
                {t(`injuries.status.${status}`)}
              </Text>
              <Text variant="label">{bodyAreas.map(getBodyAreaLabel).join(', ')}</Text>
            </Column>
          ))}
        </Column>
      </Row>
    </Card>
  );
}
