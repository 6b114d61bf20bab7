import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSessionSummaries } from '../../store/sessions';
import { useTheme } from '../../theme/use-theme';
import { ProgressRing } from '../common/ProgressRing';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import type { ImportPhase } from './use-import';

const PHASE_NAMES: ImportPhase['name'][] = ['uploading', 'saving', 'downloading'];

/** The server reports no progress while it saves. */
function getPhaseFraction(phase: ImportPhase, sessionCount: number): number {
  if (phase.name === 'downloading')
    return (sessionCount - phase.priorSessionCount) / Math.max(1, phase.importedSessionCount);
  return phase.name === 'uploading' ? phase.fraction : 0;
}

export function ImportProgress({ phase }: { phase: ImportPhase }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fraction = getPhaseFraction(phase, useSessionSummaries().length);
  const phaseIndex = PHASE_NAMES.indexOf(phase.name);
  const title = t(`transfer.progress.${phase.name}`);
  return (
    <Column flex={1} align="center" justify="center" gap="xl">
      <ProgressRing label={title} progress={(phaseIndex + fraction) / PHASE_NAMES.length} size={120}>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </ProgressRing>
      <Column gap="xs" aria-live="polite">
        <Text variant="caption" color="textSecondary" align="center">
          {t('transfer.progress.step', { step: phaseIndex + 1, total: PHASE_NAMES.length })}
        </Text>
        <Text variant="value" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {t('transfer.progress.message')}
        </Text>
      </Column>
    </Column>
  );
}
