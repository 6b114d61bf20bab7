import type { PersonalRecord } from '@ironweek/core/records/schemas';
import type { WeightUnit } from '@ironweek/core/units/weight';
import { formatRecordGain, formatRecordParts, joinValueParts } from '../../locales/record-formats';
import { Column } from '../common/Stack';
import { Stat } from '../common/Stat';
import { Text } from '../common/Text';

interface RecordValueProps {
  record: PersonalRecord;
  unit: WeightUnit;
  /** Shows the gain without gold. */
  isMinor?: boolean;
}

/** A record's value above its gain, for the end of a row. */
export function RecordValue({ record, unit, isMinor = false }: RecordValueProps) {
  const gain = formatRecordGain(record, unit);
  return (
    <Column align="flex-end">
      <Stat {...formatRecordParts(record.kind, record.value, unit)} />
      {gain && (
        <Text variant="caption" weight="semibold" color={isMinor ? 'textSecondary' : 'record'}>
          {joinValueParts(gain)}
        </Text>
      )}
    </Column>
  );
}
