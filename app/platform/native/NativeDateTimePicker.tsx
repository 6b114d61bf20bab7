import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import type { DateTimePickerProps } from '../date-time-picker';

function getPickerOptions({ mode, value, minimumDate, maximumDate, onChange }: DateTimePickerProps) {
  return {
    mode,
    value,
    minimumDate,
    maximumDate,
    onValueChange: (_event: unknown, selectedValue: Date) => onChange(selectedValue),
  };
}

/** The system's picker reports every turn of a wheel, so the selection is held until Done. */
function IosPickerPanel(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(props.value);
  return (
    <>
      <SystemPicker
        {...getPickerOptions({ ...props, value: selectedValue, onChange: setSelectedValue })}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={props.colorScheme}
        accentColor={props.accentColor}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => props.onChange(selectedValue)} />
    </>
  );
}

/** Opens a dialog on Android and a sheet on iOS, whose calendar and wheel are wider than many fields. */
export function NativeDateTimePicker(props: DateTimePickerProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(getPickerOptions(props));
    else setIsSheetOpen(true);
  }

  function confirmSelection(selectedValue: Date) {
    setIsSheetOpen(false);
    props.onChange(selectedValue);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={props.accessibilityLabel}
        aria-valuetext={props.valueText}
        onPress={openPicker}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {props.children}
      </Pressable>
      <Sheet isOpen={isSheetOpen} title={props.accessibilityLabel} onClose={() => setIsSheetOpen(false)}>
        <IosPickerPanel {...props} onChange={confirmSelection} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  picker: { alignSelf: 'center' },
});
