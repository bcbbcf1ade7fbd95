import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, TurboModuleRegistry } from 'react-native';
import { Svg, Text as SvgText } from 'react-native-svg';

import { RASTERIZE_TIMEOUT_MS, SvgRasterizer } from '../../services/SvgRasterizer';
import { describeOn } from './support/platformTests';

const toDataURL = jest.spyOn(TurboModuleRegistry.getEnforcing('RNSVGSvgViewModule'), 'toDataURL');
const onComplete = jest.fn();
const onError = jest.fn();

function createSvgXml(text) {
  return `<svg width="400" height="300" viewBox="0 0 400 300"><g><text x="0" y="20">${text}</text></g></svg>`;
}

function renderRasterizer({ svgXml = createSvgXml('花'), width = 1200, height = 901 } = {}) {
  render(<SvgRasterizer {...{ svgXml, width, height, onComplete, onError }} />);
  fireEvent(screen.getByTestId('svg-rasterizer', { includeHiddenElements: true }), 'layout');
}

function invokeNativeCallback(...parameters) {
  act(() => toDataURL.mock.lastCall[2](...parameters));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
});

afterEach(() => jest.useRealTimers());

test('completes with the PNG and cancels the timeout', () => {
  renderRasterizer();

  invokeNativeCallback('iVBORw0KGgo=');
  act(() => jest.advanceTimersByTime(RASTERIZE_TIMEOUT_MS));

  expect(onComplete.mock.calls).toEqual([['iVBORw0KGgo=']]);
  expect(onError).not.toHaveBeenCalled();
});

test('fails when the native side calls back without data', () => {
  renderRasterizer();

  invokeNativeCallback();

  expect(onError).toHaveBeenCalledWith(new Error('toDataURL returned no data'));
});

test('fails at the timeout and ignores a later result', () => {
  renderRasterizer();

  act(() => jest.advanceTimersByTime(RASTERIZE_TIMEOUT_MS));
  invokeNativeCallback('iVBORw0KGgo=');

  expect(onError).toHaveBeenCalledTimes(1);
  expect(onComplete).not.toHaveBeenCalled();
});

test('reports nothing after unmounting', () => {
  renderRasterizer();
  screen.unmount();

  invokeNativeCallback('iVBORw0KGgo=');
  act(() => jest.advanceTimersByTime(RASTERIZE_TIMEOUT_MS));

  expect([...onComplete.mock.calls, ...onError.mock.calls]).toEqual([]);
});

test.each([
  ['a malformed document', { svgXml: '<svg><g></svg>' }],
  ['a bitmap above the pixel limit', { width: 5001, height: 5000 }],
])('fails for %s without calling the native side', (_description, props) => {
  renderRasterizer(props);

  expect(onError).toHaveBeenCalledTimes(1);
  expect(toDataURL).not.toHaveBeenCalled();
});

test('draws escaped text as the user typed it', () => {
  renderRasterizer({ svgXml: createSvgXml('A&amp;B &lt;&#39;&#x27;&quot;&gt; &amp;lt;') });

  expect(screen.UNSAFE_getByType(SvgText).props.children).toEqual([`A&B <''"> &lt;`]);
});

describeOn('ios', () => {
  test('sizes both the view and the output in points', () => {
    renderRasterizer();

    expect(screen.UNSAFE_getByType(Svg).props).toMatchObject({ width: 400, height: 301 });
    expect(toDataURL.mock.lastCall[1]).toEqual({ width: 400, height: 301 });
  });
});

describeOn('android', () => {
  test('sizes the output in pixels and keeps the view small', () => {
    renderRasterizer();

    expect(screen.UNSAFE_getByType(Svg).props).toMatchObject({ width: 1, height: 1 });
    expect(toDataURL.mock.lastCall[1]).toEqual({ width: 1200, height: 901 });
  });
});
