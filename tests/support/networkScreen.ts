import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path, Text } from 'react-native-svg';

import { renderSurvey } from './renderSurvey';
import { pressButton } from './userActions';

export const VIEWPORT = { width: 348, height: 480 };

/** Like `renderSurvey`, in a phone's window. */
export function renderSurveyOnPhone(seeds) {
  // Jest's default font scale of 2 would open the diagram enlarged.
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  return renderSurvey(seeds);
}

export async function openNetwork(seeds) {
  const app = await renderSurveyOnPhone(seeds);
  await pressButton('つながり');
  return app;
}

export function findDiagram(plantCount = '\\d+', insectCount = '\\d+') {
  return screen.findByRole('img', { name: new RegExp(`^花${plantCount}種類と虫${insectCount}種類`) });
}

/** Jest computes no layout, so this reports the viewport's size. At that size, content and viewport coordinates agree. */
export async function drawDiagram() {
  await fireEventAsync(await findDiagram(), 'layout', { nativeEvent: { layout: VIEWPORT } });
}

export function getLabelElements(text) {
  return screen.UNSAFE_queryAllByType(Text).filter((element) => element.props.children === text);
}

/** Returns the stroke width and the midpoint of the only edge that has `color`. */
export function getEdge(color) {
  const { d, strokeWidth } = screen
    .UNSAFE_getAllByType(Path)
    .find((path) => path.props.stroke === color).props;
  const [, startY, middleX, , , endY] = d.match(/[\d.]+/g).map(Number);
  return { strokeWidth, midpoint: { x: middleX, y: (startY + endY) / 2 } };
}

export async function tapDiagram({ x, y }) {
  // Gesture Handler installs the callbacks of a render with setImmediate.
  await act(() => new Promise(setImmediate));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('diagram-tap'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, x, y },
      { state: State.END },
    ]),
  );
}

export function tapLabel(name) {
  return tapDiagram(getLabelElements(name)[0].props);
}
