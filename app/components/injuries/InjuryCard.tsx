import type { Injury, InjuryStatus } from '@ironweek/core/injuries/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../locales/date-formats';
import type { Tone } from '../../theme/themes';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TreatmentTimeline } from './TreatmentTimeline';

const STATUS_TONES: Record<InjuryStatus, Tone> = { active: 'warning', recovering: 'accent', resolved: 'success' };

/** One injury with its treatments. Without `onEdit` it is read-only. */
export function InjuryCard({
  injury,
  statusBadge,
  onEdit,
}: {
  injury: Injury;
  statusBadge?: ReactNode;
  onEdit?: () => void;
}) {
  const { t } = useTranslation();
  const { bodyArea, status, description, startDate, treatments } = injury;
  const title = t(`taxonomy.bodyArea.${bodyArea}`);
  return (
    <Card role="group" aria-label={title}>
      <Column gap="md">
        <Row gap="sm" align="flex-start">
          <Column flex={1} gap="xxs">
            <Row gap="sm" wrap>
              <Text variant="heading">{title}</Text>
              <Badge tone={STATUS_TONES[status]} label={t(`injuries.status.${status}`)} />
              {statusBadge}
            </Row>
            <Text variant="caption" color="textSecondary">
              {t(status === 'resolved' ? 'injuries.started' : 'injuries.since', {
                date: formatDate(startDate, 'withYear'),
              })}
            </Text>
          </Column>
          {onEdit && (
            <Button
              variant="secondary"
              size="medium"
              label={t('injuries.update')}
              aria-label={`${t('injuries.update')}, ${title}`}
              onPress={onEdit}
            />
          )}
        </Row>
        {description ? <Text>{description}</Text> : null}
        {treatments.length > 0 && (
          <>
            <Divider />
            <TreatmentTimeline treatments={treatments} />
          </>
        )}
      </Column>
    </Card>
  );
}
