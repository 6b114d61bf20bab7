import { sumSessions } from '@ironweek/core/progress/session-totals';
import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import type { WeightUnit } from '@ironweek/core/units/weight';
import { compact } from 'es-toolkit/array';
import { formatWeight } from '../../../locales/number-formats';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import { formatCount } from '../progress-text';

interface SessionGroupHeaderProps {
  title: string;
  summaries: readonly SessionSummary[];
  unit: WeightUnit;
}

export function SessionGroupHeader({ title, summaries, unit }: SessionGroupHeaderProps) {
  const { sessionCount, volumeKg } = sumSessions(summaries);
  const totals = (
    <Text variant="caption" color="textMuted" isFixedLayout>
      {compact([formatCount('workout', sessionCount), volumeKg && formatWeight(volumeKg, unit, 0)]).join(' · ')}
    </Text>
  );
  return <SectionHeader title={title} action={totals} />;
}
