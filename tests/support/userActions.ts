import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

import { DATE_TIME_PICKER_TEST_ID } from '../../dev/fakes/FakeDateTimePicker';

type Name = string | RegExp;

/** Waits for the element, presses it, and flushes the resulting state updates. */
export async function pressByRole(role: string, name: Name): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: Name): Promise<void> {
  return pressByRole('button', name);
}

/** Presses the control that contains `text`. */
export async function pressText(text: Name): Promise<void> {
  await fireEventAsync.press(await screen.findByText(text));
}

/** Replaces the text of the field whose accessibility label is `label`. */
export async function enterText(label: Name, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Opens a survey from the survey list. */
export function openSurvey(name: string): Promise<void> {
  return pressText(name);
}

export async function confirmDateTime(value: Date): Promise<void> {
  await fireEventAsync(await screen.findByTestId(DATE_TIME_PICKER_TEST_ID), 'confirm', value);
}

export async function cancelDateTime(): Promise<void> {
  await fireEventAsync(await screen.findByTestId(DATE_TIME_PICKER_TEST_ID), 'cancel');
}

const backListeners = new Set<() => boolean | null | undefined>();
const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => void backListeners.delete(listener) };
  });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    if (eventName === 'change') {
      appStateListeners.add(listener);
    }
    return { remove: () => void appStateListeners.delete(listener) };
  });
});

/**
 * Presses Android's back button. Returns false when no listener handles it, so that the app would exit. The navigator
 * responds under both presets; dialogs and sheets only under Android's.
 */
export function pressAndroidBack(): Promise<boolean> {
  return act(async () => [...backListeners].reverse().some((listener) => listener()));
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}
