import { MAX_REST_SEC, REST_STEP_SEC } from '@ironweek/core/routines/schemas';
import { formatTimer } from '../../locales/duration-formats';
import { i18n } from '../../locales/i18n';
import { SegmentedControl } from '../common/SegmentedControl';
import { Column, Row } from '../common/Stack';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

const PRESETS_SEC = [0, 60, 90, 120, 180];

export function formatRestTime(restSec: number): string {
  return restSec > 0 ? formatTimer(restSec) : i18n.t('workout.rest.off');
}

interface RestTimePickerProps {
  label: string;
  value: number;
  onChange: (restSec: number) => void;
}

export function RestTimePicker(props: RestTimePickerProps) {
  return (
    <Column gap="md">
      <Row gap="md">
        <Text variant="bodyLarge" weight="medium" style={{ flex: 1 }}>
          {props.label}
        </Text>
        <Stepper {...props} min={0} max={MAX_REST_SEC} step={REST_STEP_SEC} formatValue={formatRestTime} />
      </Row>
      <SegmentedControl {...props} options={PRESETS_SEC.map((value) => ({ value, label: formatRestTime(value) }))} />
    </Column>
  );
}
