import Droplet from '@lucide/icons/icons/droplet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../locales/number-formats';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { Stat } from '../common/Stat';
import { Text } from '../common/Text';

const SEGMENT_COUNT = 10;

interface WaterProgressProps {
  totalMl: number;
  targetMl: number;
}

export function WaterAmount({ totalMl, targetMl, status }: WaterProgressProps & { status?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Column gap="xxs">
      <Row gap="xs">
        <Icon icon={Droplet} color="water" size={14} isFilled />
        <Text color="textSecondary" isFixedLayout>
          {t('hydration.water')}
        </Text>
        {status}
      </Row>
      <Stat value={formatNumber(totalMl)} unit={t('hydration.ofTarget', { target: formatNumber(targetMl) })} />
    </Column>
  );
}

export function WaterBar({ totalMl, targetMl }: WaterProgressProps) {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={t('hydration.water')}
      progress={totalMl / targetMl}
      color="water"
      segmentCount={SEGMENT_COUNT}
    />
  );
}
