import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';

import type { DateTimePickerProps } from '../date-time-picker';

/** Opens a dialog on Android. On iOS it expands a calendar or wheel below the field, which needs the full page width. */
export function NativeDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, onChange } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const pickerOptions = {
    mode,
    value,
    minimumDate,
    maximumDate,
    onValueChange: (_event: unknown, selectedValue: Date) => onChange(selectedValue),
  };

  function handlePress() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerOptions);
    else setIsExpanded(!isExpanded);
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={props.accessibilityLabel}
        aria-valuetext={props.valueText}
        onPress={handlePress}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {props.children}
      </Pressable>
      {isExpanded && (
        <SystemPicker
          {...pickerOptions}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={props.colorScheme}
          accentColor={props.accentColor}
          style={styles.picker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  picker: { alignSelf: 'center' },
});
