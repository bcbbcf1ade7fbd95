import { createElement, type ReactElement } from 'react';

import type { DateTimePickerProps } from '../../types/services';

export const DATE_TIME_PICKER_TEST_ID = 'date-time-picker';

/** Renders a host element with the picker's props, on which a test fires `confirm` or `cancel`. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return createElement('DateTimePicker', { ...props, testID: DATE_TIME_PICKER_TEST_ID });
}
