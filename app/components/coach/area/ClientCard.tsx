import type { ListedClient } from '@ironweek/core/coach/clients';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import Trophy from '@lucide/icons/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWeightFormat } from '../../../hooks/use-weight-format';
import { formatRelativeDate } from '../../../locales/date-formats';
import { i18n } from '../../../locales/i18n';
import { formatRecordWithKind } from '../../../locales/record-formats';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { Divider } from '../../common/Divider';
import { Icon } from '../../common/Icon';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { PersonAvatar } from '../../community/PersonAvatar';
import { getExerciseName } from '../../exercises/exercise-name';
import { AdherenceMeter } from '../AdherenceMeter';
import { SCOPE_ICONS } from '../scope-icons';

function formatLastWorkout({ recentTraining, scopes, today }: ListedClient): string {
  if (!recentTraining)
    return i18n.t(scopes.length > 0 ? 'coach.clients.workoutsNotShared' : 'coach.clients.nothingShared');
  if (!recentTraining.lastWorkout) return i18n.t('coach.clients.noWorkouts');
  const { date, name } = recentTraining.lastWorkout;
  const workout = [formatRelativeDate(date, today), name].filter(Boolean).join(' · ');
  return i18n.t('coach.clients.lastWorkout', { workout });
}

export function ClientCard({ client, onPress }: { client: ListedClient; onPress: () => void }) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  const { recentTraining, scopes } = client;
  return (
    <Card onPress={onPress}>
      <Column gap="md">
        <Row gap="md">
          <PersonAvatar person={client} />
          <Column flex={1}>
            <Text variant="heading" numberOfLines={1}>
              {client.displayName}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {formatLastWorkout(client)}
            </Text>
          </Column>
          <Icon icon={ChevronRight} color="textMuted" size={18} />
        </Row>
        {recentTraining && <AdherenceMeter adherence={recentTraining.adherence} />}
        {recentTraining && recentTraining.records.length > 0 && (
          <>
            <Divider />
            <Column gap="xs">
              {recentTraining.records.map((record) => (
                <Row key={record.exerciseId} gap="sm">
                  <Icon icon={Trophy} color="record" size={14} />
                  <Text numberOfLines={1} style={styles.exerciseName}>
                    {getExerciseName(record)}
                  </Text>
                  <Text color="textSecondary" isFixedLayout>
                    {formatRecordWithKind(record, unit)}
                  </Text>
                </Row>
              ))}
            </Column>
          </>
        )}
        {!recentTraining && scopes.length > 0 && (
          <Row gap="xs" wrap>
            {scopes.map((scope) => (
              <Badge key={scope} icon={SCOPE_ICONS[scope]} label={t(`coach.scopes.title.${scope}`)} />
            ))}
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ exerciseName: { flex: 1 } });
