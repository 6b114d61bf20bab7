import type { SetField } from '@ironweek/core/workout/draft';
import {
  convertToDisplayedValue,
  formatTypedDuration,
  normalizeFieldText,
  type FieldUnits,
} from '@ironweek/core/workout/field-input';
import { memo, useContext, useEffect, useRef } from 'react';
import { TextInput, View, StyleSheet, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { formatTimer } from '../../../locales/duration-formats';
import { i18n } from '../../../locales/i18n';
import { getDecimalSeparator } from '../../../locales/set-formats';
import { applyOpacity } from '../../../theme/color-math';
import { createStyles } from '../../../theme/create-styles';
import type { ColorName } from '../../../theme/themes';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { FlatPressable } from '../../common/FlatPressable';
import { Text } from '../../common/Text';
import { focusField, typeIntoField } from './field-actions';
import type { FieldEdit, Logger } from './logger';
import { RevealCellContext } from './LoggerScrollView';
import { advanceField } from './set-actions';

interface ValueCellProps extends FieldUnits {
  logger: Logger;
  setKey: number;
  field: SetField;
  value: number | null;
  label: string;
  color: ColorName;
  isDone: boolean;
  style: ViewStyle;
}

const MAX_FULL_SIZE_LENGTH = 5;
// Android reads a text colour of 0, which `transparent` is, as unset and draws black.
const INVISIBLE_TEXT_COLOR = '#FFFFFF00';

function formatCellText({ field, value, unit, distanceUnit }: ValueCellProps, typedText: string | null = null): string {
  if (field === 'durationSec')
    return typedText === null && value !== null ? formatTimer(value) : formatTypedDuration(typedText ?? '');
  const displayedValue = value && convertToDisplayedValue(value, field, { unit, distanceUnit });
  return (typedText ?? String(displayedValue ?? '')).replace('.', getDecimalSeparator());
}

function CellText({ text, color, isSelected }: { text: string; color?: ColorName; isSelected?: boolean }) {
  const styles = useStyles();
  return (
    <Text
      aria-hidden
      variant="heading"
      color={color}
      numberOfLines={1}
      allowFontScaling={text.length < MAX_FULL_SIZE_LENGTH}
      isFixedLayout
      style={[text.length > MAX_FULL_SIZE_LENGTH ? styles.longText : styles.text, isSelected && styles.selection]}
    >
      {text}
    </Text>
  );
}

function ActiveCell({ edit, ...props }: ValueCellProps & { edit: FieldEdit }) {
  const { logger, label, style } = props;
  const styles = useStyles();
  const cellRef = useRef<View>(null);
  const revealCell = useContext(RevealCellContext);
  const text = formatCellText(props, edit.text);
  const isSelected = edit.text === null && text !== '';
  useEffect(() => revealCell(cellRef.current), [revealCell, edit]);

  return (
    <View
      ref={cellRef}
      collapsable={false}
      style={[styles.cell, styles.active, edit.problem === 'range' && styles.invalid, style]}
    >
      <CellText text={text} isSelected={isSelected} />
      {!isSelected && <View style={styles.caret} />}
      {/* Receives hardware keyboards and screen readers; the number pad replaces the system keyboard. */}
      <TextInput
        aria-label={label}
        placeholder={text}
        placeholderTextColor={INVISIBLE_TEXT_COLOR}
        value={edit.text ?? ''}
        autoFocus
        caretHidden
        contextMenuHidden
        autoCorrect={false}
        inputMode="none"
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        onChangeText={(input) => typeIntoField(logger, (_text, field) => normalizeFieldText(input, field))}
        onSubmitEditing={() => void advanceField(logger)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

export const ValueCell = memo(function ValueCell(props: ValueCellProps) {
  const { logger, setKey, field, label, color, isDone, style } = props;
  const styles = useStyles();
  const edit = useStore(logger.viewStore, (state) =>
    state.edit?.setKey === setKey && state.edit.field === field ? state.edit : null,
  );
  if (edit) return <ActiveCell {...props} edit={edit} />;

  const text = formatCellText(props);
  return (
    <FlatPressable
      aria-label={i18n.t('workout.field.withValue', { label, value: text || i18n.t('workout.field.empty') })}
      onPress={() => void focusField(logger, setKey, field)}
      style={[styles.cell, !isDone && styles.editable, style]}
    >
      <CellText text={text || '–'} color={text ? color : 'textSecondary'} />
    </FlatPressable>
  );
});

const useStyles = createStyles(({ colors, tints }) => ({
  cell: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  editable: { backgroundColor: colors.raised },
  active: { borderWidth: 2, borderColor: colors.accent, backgroundColor: tints.accent },
  invalid: { borderColor: colors.error, backgroundColor: tints.error },
  text: { fontSize: 17 },
  longText: { fontSize: 14 },
  selection: {
    paddingHorizontal: spacing.xxs,
    borderRadius: spacing.xs,
    backgroundColor: applyOpacity(colors.accent, 0.3),
  },
  caret: { width: 2, height: 20, marginLeft: 1, borderRadius: 1, backgroundColor: colors.accent },
  input: { width: '100%', outlineStyle: 'solid', outlineWidth: 0, color: INVISIBLE_TEXT_COLOR, fontSize: 16 },
}));
