import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '../constants/colors';
import { Button } from '../src/components/Button';
import { ButtonRow } from '../src/components/ButtonRow';
import { Sheet } from '../src/components/Sheet';
import { COMMON_STRINGS } from '../src/data/strings/common';
import { DATE_TIME_PICKER_TITLES } from '../src/data/strings/dateTimePicker';
import type { DateTimePickerProps } from '../types/services';

export function IosDateTimePicker({
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet
      title={DATE_TIME_PICKER_TITLES[mode]}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button label={COMMON_STRINGS.cancel} variant="outlined" onPress={onCancel} />
          <Button label={COMMON_STRINGS.confirm} onPress={() => onConfirm(value)} />
        </ButtonRow>
      }
    >
      {/* The calendar, because the wheels of the `datetime` mode have no year. */}
      <NativeDateTimePicker
        display="inline"
        mode={mode}
        value={value}
        onValueChange={(_event, date) => setValue(date)}
        themeVariant="light"
        accentColor={COLORS.primary}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
