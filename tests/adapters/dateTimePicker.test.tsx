import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from '../../services/AndroidDateTimePicker';
import { IosDateTimePicker } from '../../services/IosDateTimePicker';
import { OverlayHost } from '../../src/components/OverlayHost';
import { describeOn } from './support/platformTests';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const INITIAL_VALUE = new Date(2026, 4, 17, 10, 42);
const PICKED_DATE = new Date(2026, 5, 2, 10, 42);
const PICKED_DATE_TIME = new Date(2026, 5, 2, 16, 25);

const onConfirm = jest.fn();
const onCancel = jest.fn();
const commonProps = { initialValue: INITIAL_VALUE, onConfirm, onCancel };

beforeEach(() => jest.clearAllMocks());

describeOn('ios', () => {
  function renderPicker() {
    render(
      <NavigationContainer>
        <OverlayHost navigation={{ setOptions: jest.fn() }}>
          <IosDateTimePicker mode="datetime" {...commonProps} />
        </OverlayHost>
      </NavigationContainer>,
    );
  }

  function selectValue(value) {
    act(() => screen.UNSAFE_getByType(NativeDateTimePicker).props.onValueChange({}, value));
  }

  test('confirms the initial value when nothing was changed', () => {
    renderPicker();

    fireEvent.press(screen.getByRole('button', { name: '決定' }));

    expect(onConfirm).toHaveBeenCalledWith(INITIAL_VALUE);
  });

  test('confirms the last selected value, once', () => {
    renderPicker();
    selectValue(PICKED_DATE);
    selectValue(PICKED_DATE_TIME);

    fireEvent.press(screen.getByRole('button', { name: '決定' }));

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE_TIME]]);
  });

  test.each(['やめる', 'とじる'])('%s discards the selection', (name) => {
    renderPicker();
    selectValue(PICKED_DATE);

    fireEvent.press(screen.getByRole('button', { name }));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describeOn('android', () => {
  const { open, dismiss } = jest.mocked(DateTimePickerAndroid);

  const getOpenDialog = () => open.mock.lastCall[0];
  const acceptDialog = (value) => act(() => getOpenDialog().onValueChange({}, value));

  test('the date mode confirms after one dialog', () => {
    render(<AndroidDateTimePicker mode="date" {...commonProps} />);

    acceptDialog(PICKED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('the datetime mode opens the time dialog on the picked date', () => {
    render(<AndroidDateTimePicker mode="datetime" {...commonProps} />);

    acceptDialog(PICKED_DATE);

    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE, is24Hour: true });
  });

  test('the datetime mode confirms once, after the time dialog', () => {
    render(<AndroidDateTimePicker mode="datetime" {...commonProps} />);

    acceptDialog(PICKED_DATE);
    acceptDialog(PICKED_DATE_TIME);

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE_TIME]]);
  });

  test.each(['onDismiss', 'onError'])('%s of the time dialog discards the picked date', (callbackName) => {
    render(<AndroidDateTimePicker mode="datetime" {...commonProps} />);
    acceptDialog(PICKED_DATE);

    act(() => getOpenDialog()[callbackName]());

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('a render with new props does not reopen the dialog', () => {
    render(<AndroidDateTimePicker mode="date" {...commonProps} />);

    screen.rerender(
      <AndroidDateTimePicker
        mode="date"
        initialValue={new Date()}
        onConfirm={jest.fn()}
        onCancel={jest.fn()}
      />,
    );

    expect(open).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog without a callback', () => {
    render(<AndroidDateTimePicker mode="date" {...commonProps} />);

    screen.unmount();
    getOpenDialog().onDismiss();

    expect(dismiss).toHaveBeenCalledWith('date');
    expect(onCancel).not.toHaveBeenCalled();
  });
});
