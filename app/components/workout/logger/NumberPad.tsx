import { findSet } from '@ironweek/core/workout/draft';
import {
  acceptsDecimals,
  applyPadKey,
  getFieldStep,
  offsetFieldValue,
  type PadKey,
} from '@ironweek/core/workout/field-input';
import { useIsFocused } from '@react-navigation/native';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import Delete from '@lucide/icons/icons/delete';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAndroidBackButton } from '../../../hooks/use-android-back-button';
import { formatSignedNumber } from '../../../locales/number-formats';
import { getDecimalSeparator } from '../../../locales/set-formats';
import { useLoadingSetup } from '../../../store/workout-preferences';
import { createStyles } from '../../../theme/create-styles';
import { radii, spacing } from '../../../theme/tokens';
import { FadeInView } from '../../common/FadeInView';
import { FlatPressable } from '../../common/FlatPressable';
import { playHaptic } from '../../common/haptics';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { useScreenInsets } from '../../common/screen-insets';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { closePad, setFieldValue, typeIntoField } from './field-actions';
import { useDraftSelector, type FieldEdit, type Logger } from './logger';
import { PAD_ACCESSORY_HEIGHT, PAD_GAP, PAD_KEY_HEIGHT } from './logger-layout';
import { PadAccessory } from './PadAccessory';
import { advanceField } from './set-actions';

const KEY_ROWS: PadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];

const DigitKeys = memo(function DigitKeys({ logger, hasDecimalKey }: { logger: Logger; hasDecimalKey: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const labels: Partial<Record<PadKey, string>> = {
    '.': t('workout.pad.decimal'),
    backspace: t('workout.pad.backspace'),
  };

  function renderKey(key: PadKey) {
    if (key === '.' && !hasDecimalKey) return <View key={key} style={styles.fill} />;
    return (
      <FlatPressable
        key={key}
        aria-label={labels[key]}
        onPress={() => {
          playHaptic('selection');
          typeIntoField(logger, (text, field) => applyPadKey(text, key, field));
        }}
        style={[styles.key, styles.fill]}
      >
        {key === 'backspace' ? (
          <Icon icon={Delete} color="textPrimary" size={22} />
        ) : (
          <Text variant="value" weight="medium" isFixedLayout>
            {key === '.' ? getDecimalSeparator() : key}
          </Text>
        )}
      </FlatPressable>
    );
  }

  return (
    <View style={styles.digits}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.keyRow}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
});

export function NumberPad({ logger, edit }: { logger: Logger; edit: FieldEdit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const setup = useLoadingSetup();
  const location = useDraftSelector(logger, (draft) => findSet(draft, edit.setKey));
  useAndroidBackButton(useIsFocused(), () => void closePad(logger));
  if (!location) return null;

  // The step follows the value that the edit began with, so that the keys keep their labels between presses.
  const step = getFieldStep(edit.field, edit.initialValue, location.exercise, setup);
  const isFirstField = edit.field === location.exercise.fields[0];
  return (
    <FadeInView
      role="group"
      aria-label={t('workout.pad.label')}
      style={[styles.pad, { paddingBottom: insets.bottom + spacing.md }]}
    >
      <Row gap="sm" style={styles.accessory}>
        <PadAccessory logger={logger} edit={edit} location={location} setup={setup} />
        <IconButton
          icon={ChevronDown}
          iconSize={24}
          label={t('workout.pad.hide')}
          onPress={() => void closePad(logger)}
        />
      </Row>
      <View style={styles.keyRow}>
        <DigitKeys logger={logger} hasDecimalKey={acceptsDecimals(edit.field)} />
        <View style={styles.actions}>
          {[step, -step].map((offset) => (
            <FlatPressable
              key={Math.sign(offset)}
              onPress={() => {
                playHaptic('selection');
                setFieldValue(logger, offsetFieldValue(location, edit.field, offset, setup));
              }}
              style={[styles.key, styles.stepKey]}
            >
              <Text variant="heading" color="accent" isFixedLayout>
                {formatSignedNumber(offset)}
              </Text>
            </FlatPressable>
          ))}
          <FlatPressable onPress={() => void advanceField(logger)} style={[styles.key, styles.advanceKey]}>
            <Text variant="heading" color="onAccent" align="center" isFixedLayout>
              {t(isFirstField ? 'workout.pad.next' : location.set.done ? 'common.done' : 'workout.pad.logSet')}
            </Text>
          </FlatPressable>
        </View>
      </View>
    </FadeInView>
  );
}

const useStyles = createStyles(({ scheme, colors, tints, tintBorders, shadow }) => ({
  fill: { flex: 1 },
  pad: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.raised,
    boxShadow: `0 0 0 1px ${colors.border}, ${shadow}`,
  },
  accessory: { minHeight: PAD_ACCESSORY_HEIGHT },
  keyRow: { flexDirection: 'row', gap: PAD_GAP },
  digits: { flexGrow: 3, flexBasis: 2 * PAD_GAP, gap: PAD_GAP },
  actions: { flex: 1, gap: PAD_GAP },
  key: {
    height: PAD_KEY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: scheme === 'dark' ? colors.track : colors.card,
  },
  stepKey: { borderWidth: scheme === 'dark' ? 0 : 1, borderColor: tintBorders.accent, backgroundColor: tints.accent },
  advanceKey: { flexGrow: 1, backgroundColor: colors.accent },
}));
