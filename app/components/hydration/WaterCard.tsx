import type { LocalDate } from '@ironweek/core/dates/local-date';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWaterDay } from '../../hooks/use-water-day';
import { formatNumber } from '../../locales/number-formats';
import { createStyles } from '../../theme/create-styles';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { PressableScale } from '../common/PressableScale';
import { Row } from '../common/Stack';
import { RemindersBlockedBanner } from '../notifications/RemindersBlockedBanner';
import { GroupSyncBadge } from '../sync/GroupSyncBadge';
import { AddGlassButton } from './AddGlassButton';
import { CustomWaterSheet } from './CustomWaterSheet';
import { WaterLogSheet } from './WaterLogSheet';
import { WaterAmount, WaterBar } from './WaterProgress';

export function WaterCard({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { logs, progress, remindersEnabled } = useWaterDay(date);
  const [openSheet, setOpenSheet] = useState<'log' | 'custom' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <PressableScale
          aria-label={t('hydration.summary', {
            amount: formatNumber(progress.totalMl),
            target: formatNumber(progress.targetMl),
          })}
          onPress={() => setOpenSheet('log')}
          style={styles.amount}
        >
          <WaterAmount {...progress} status={<GroupSyncBadge type="water" entities={logs} />} />
        </PressableScale>
        <Button
          variant="ghost"
          size="medium"
          label={t('hydration.custom.open')}
          aria-label={t('hydration.custom.openLabel')}
          onPress={() => setOpenSheet('custom')}
          style={styles.custom}
        />
        <AddGlassButton date={date} />
      </Row>
      <WaterBar {...progress} />
      {remindersEnabled && <RemindersBlockedBanner />}
      {openSheet === 'log' && <WaterLogSheet date={date} logs={logs} onClose={closeSheet} />}
      {openSheet === 'custom' && <CustomWaterSheet date={date} onClose={closeSheet} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: 14 },
  amount: { flex: 1 },
  custom: { paddingHorizontal: spacing.sm, marginRight: spacing.xxs, borderWidth: 1, borderColor: colors.border },
}));
