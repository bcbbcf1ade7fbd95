import { format, isValid, parseISO } from 'date-fns';
import { useState, type CSSProperties, type ReactElement } from 'react';

import { COLORS } from '../../constants/colors';
import { TEXT_STYLES } from '../../constants/fonts';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/spacing';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { COMMON_STRINGS } from '../../src/data/strings/common';
import { DATE_TIME_PICKER_TITLES } from '../../src/data/strings/dateTimePicker';
import type { DateTimePickerProps } from '../../types/services';

const INPUT_LABELS = { date: '日にち', time: '時刻' };

interface PickerInputProps {
  type: keyof typeof INPUT_LABELS;
  value: string;
  onChange(value: string): void;
}

function PickerInput({ type, value, onChange }: PickerInputProps): ReactElement {
  return (
    <label style={LABEL_STYLE}>
      <AppText variant="label">{INPUT_LABELS[type]}</AppText>
      <input
        type={type}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={INPUT_STYLE}
      />
    </label>
  );
}

/** The browser's date and time inputs in the app's dialog. */
export function BrowserDateTimePicker({
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(format(initialValue, 'yyyy-MM-dd'));
  const [time, setTime] = useState(format(initialValue, 'HH:mm'));
  const value = parseISO(`${date}T${time}`);
  return (
    <Dialog
      title={DATE_TIME_PICKER_TITLES[mode]}
      onClose={onCancel}
      buttons={[
        <Button key="cancel" label={COMMON_STRINGS.cancel} variant="outlined" onPress={onCancel} />,
        <Button
          key="confirm"
          label={COMMON_STRINGS.confirm}
          isDisabled={time === '' || !isValid(value)}
          onPress={() => onConfirm(value)}
        />,
      ]}
    >
      <PickerInput type="date" value={date} onChange={setDate} />
      {mode === 'datetime' && <PickerInput type="time" value={time} onChange={setTime} />}
    </Dialog>
  );
}

const LABEL_STYLE: CSSProperties = { display: 'grid', gap: SPACING.sm };

const INPUT_STYLE: CSSProperties = {
  minHeight: MIN_TOUCH_SIZE,
  padding: `0 ${SPACING.md}px`,
  border: `1px solid ${COLORS.outline}`,
  borderRadius: RADII.input,
  background: COLORS.surface,
  color: COLORS.textPrimary,
  fontFamily: TEXT_STYLES.bodyLarge.fontFamily,
  fontSize: TEXT_STYLES.bodyLarge.fontSize,
};
