import type { WeightUnit } from '@ironweek/core/units/weight';
import { findSet, getPreviousSet, getSetOrdinal, type DraftSet, type PlannedSet } from '@ironweek/core/workout/draft';
import { getFieldUnits } from '@ironweek/core/workout/field-input';
import { isWeightRequired } from '@ironweek/core/workout/set-edits';
import Check from '@lucide/icons/icons/check';
import Trophy from '@lucide/icons/icons/trophy';
import { memo } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../locales/i18n';
import { formatNumber } from '../../../locales/number-formats';
import { formatSet, type SetExercise } from '../../../locales/set-formats';
import { createStyles } from '../../../theme/create-styles';
import { lightTheme } from '../../../theme/themes';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { FlatPressable } from '../../common/FlatPressable';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { formatFieldName } from '../set-labels';
import { openSheet } from './field-actions';
import { useDraftSelector, type Logger } from './logger';
import { columnStyles, SET_ROW_HEIGHT } from './logger-layout';
import { copyPreviousSet, toggleSet } from './set-actions';
import { ValueCell } from './ValueCell';

const SET_TYPE_COLORS = { working: 'textPrimary', warmup: 'textSecondary', drop: 'water', failure: 'error' } as const;

interface SetProps {
  logger: Logger;
  setKey: number;
}

const SetNumber = memo(function SetNumber({
  logger,
  setKey,
  setName,
  type,
  ordinal,
}: SetProps & { setName: string; type: DraftSet['type']; ordinal: number }) {
  const styles = useStyles();
  return (
    <FlatPressable
      aria-label={i18n.t('workout.set.options', { set: setName })}
      onPress={() => void openSheet(logger, { name: 'set', setKey })}
      style={[styles.target, columnStyles.setNumber]}
    >
      <Text variant="label" align="center" color={SET_TYPE_COLORS[type]} isFixedLayout>
        {type === 'working' ? ordinal : i18n.t(`workout.set.letter.${type}`)}
      </Text>
    </FlatPressable>
  );
});

interface PreviousValuesProps extends SetProps, SetExercise {
  setName: string;
  previousSet: PlannedSet | undefined;
  unit: WeightUnit;
}

const PreviousValues = memo(function PreviousValues({
  logger,
  setKey,
  setName,
  previousSet,
  exerciseId,
  loadType,
  unit,
}: PreviousValuesProps) {
  const styles = useStyles();
  if (!previousSet)
    return (
      <Text aria-hidden color="textSecondary" isFixedLayout style={columnStyles.previous}>
        –
      </Text>
    );
  const values = formatSet(previousSet, { exerciseId, loadType }, unit, 'compact');
  return (
    <FlatPressable
      aria-label={i18n.t('workout.set.usePrevious', { set: setName, values })}
      onPress={() => void copyPreviousSet(logger, setKey)}
      style={[styles.target, columnStyles.previous]}
    >
      <Text color="textSecondary" numberOfLines={2} isFixedLayout style={styles.previousText}>
        {values}
      </Text>
    </FlatPressable>
  );
});

/** Renders again only when its own set, or that set's status, changes. */
export const SetRow = memo(function SetRow({ logger, setKey, unit }: SetProps & { unit: WeightUnit }) {
  const styles = useStyles();
  const row = useDraftSelector(logger, (draft) => {
    const location = findSet(draft, setKey);
    if (!location) return undefined;
    const { nextSet, recordsBySetKey } = logger.analyzeDraft(draft);
    const { exerciseId, fields, loadType, implement } = location.exercise;
    return {
      set: location.set,
      exerciseId,
      fields,
      loadType,
      implement,
      ordinal: getSetOrdinal(location),
      previousSet: getPreviousSet(location),
      isNext: nextSet?.set.key === setKey,
      isRecord: recordsBySetKey.has(setKey),
    };
  });
  if (!row) return null;

  const { set, ordinal, isNext, isRecord } = row;
  const units = getFieldUnits(row, unit);
  const setName = i18n.t(`workout.set.name.${set.type}`, { ordinal });
  const valueColor = isRecord ? 'record' : set.done || isNext ? 'textPrimary' : 'textMuted';
  return (
    <View style={[styles.row, set.done && styles.doneRow, isRecord && styles.recordRow]}>
      <SetNumber logger={logger} setKey={setKey} setName={setName} type={set.type} ordinal={ordinal} />
      <PreviousValues
        logger={logger}
        setKey={setKey}
        setName={setName}
        previousSet={row.previousSet}
        exerciseId={row.exerciseId}
        loadType={row.loadType}
        unit={unit}
      />
      {isRecord && (
        <View accessible role="img" aria-label={i18n.t('workout.set.record', { set: setName })} style={styles.trophy}>
          <Icon icon={Trophy} color="record" size={18} />
        </View>
      )}
      {row.fields.map((field, fieldIndex) => (
        <ValueCell
          key={field}
          logger={logger}
          setKey={setKey}
          field={field}
          value={field === 'weightKg' && !isWeightRequired(row) ? set.weightKg || null : set[field]}
          {...units}
          label={i18n.t('workout.field.label', { set: setName, field: formatFieldName(field, row, unit) })}
          color={valueColor}
          isDone={set.done}
          style={fieldIndex === 0 ? columnStyles.firstField : columnStyles.secondField}
        />
      ))}
      {set.rpe !== null && (
        <Text weight="semibold" allowFontScaling={false} style={styles.rpe}>
          {i18n.t('workout.pad.rpeValue', { value: formatNumber(set.rpe) })}
        </Text>
      )}
      <FlatPressable
        role="checkbox"
        aria-checked={set.done}
        aria-label={i18n.t('workout.set.done', { set: setName })}
        hitSlop={spacing.xs}
        onPress={() => void toggleSet(logger, setKey)}
        style={[
          styles.tick,
          columnStyles.tick,
          isNext && styles.nextTick,
          set.done && styles.doneTick,
          isRecord && styles.recordTick,
        ]}
      >
        <Icon icon={Check} color={isRecord ? 'onAccent' : set.done ? 'thumb' : 'textMuted'} strokeWidth={2.5} />
      </FlatPressable>
    </View>
  );
});

const useStyles = createStyles(({ colors, tints, tintBorders }) => ({
  row: {
    height: SET_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: 3,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.md,
  },
  doneRow: { backgroundColor: tints.success },
  recordRow: { borderColor: tintBorders.record, backgroundColor: tints.record },
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  previousText: { lineHeight: 16 },
  trophy: { marginLeft: -spacing.xs, marginRight: -10 },
  rpe: {
    position: 'absolute',
    top: 0,
    right: sizes.touchTarget + 5,
    paddingHorizontal: spacing.xs,
    overflow: 'hidden',
    borderRadius: 7,
    backgroundColor: colors.track,
    fontSize: 10,
    lineHeight: 14,
    pointerEvents: 'none',
  },
  tick: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.sm,
    backgroundColor: colors.raised,
  },
  nextTick: { borderColor: colors.accent },
  // The darker green gives ticks less emphasis than a record, in both themes.
  doneTick: { backgroundColor: lightTheme.colors.success },
  recordTick: { backgroundColor: colors.record },
}));
