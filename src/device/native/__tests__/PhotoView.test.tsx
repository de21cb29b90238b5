import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';

import { PhotoView } from '../PhotoView';

jest.mock('react-native-gesture-handler', () => ({
  GestureDetector: jest.fn(({ children }) => children),
  GestureHandlerRootView: ({ children }) => children,
  usePanGesture: jest.fn(() => 'pan'),
  usePinchGesture: jest.fn(() => 'pinch'),
  useSimultaneousGestures: (...gestures) => ({ simultaneous: gestures }),
  useTapGesture: jest.fn(() => 'tap'),
}));

const FILE = { base64: '/9j/4AAQ', contentType: 'image/jpeg', fileName: 'photo.jpg' };

/** Renders the photo in a viewport of 400 × 600 points. */
function renderPhoto() {
  const onError = jest.fn();
  render(<PhotoView file={FILE} onError={onError} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 600, width: 400 } } });
  return onError;
}

function getImage() {
  return screen.UNSAFE_getByType(Image);
}

function emitGestureEvent(useGesture, callbackName, event?) {
  act(() => {
    useGesture.mock.lastCall[0][callbackName](event);
    jest.advanceTimersByTime(500);
  });
}

function pinchBy(scaleChange) {
  emitGestureEvent(usePinchGesture, 'onUpdate', { scaleChange });
}

function panBy(changeX, changeY) {
  emitGestureEvent(usePanGesture, 'onUpdate', { changeX, changeY });
}

function tapTwice() {
  emitGestureEvent(useTapGesture, 'onActivate');
}

function getTransform() {
  return Object.assign({}, ...getAnimatedStyle(getImage()).transform);
}

it('shows the whole photo from memory', () => {
  renderPhoto();

  expect(getImage().props).toMatchObject({
    resizeMode: 'contain',
    source: { uri: 'data:image/jpeg;base64,/9j/4AAQ' },
  });
});

it('reports a photo that cannot be decoded', () => {
  const onError = renderPhoto();

  fireEvent(getImage(), 'error', { nativeEvent: { error: 'decoding failed' } });

  expect(onError.mock.calls).toEqual([[]]);
});

it('recognises pinch, pan and tap simultaneously', () => {
  renderPhoto();

  expect(GestureDetector.mock.lastCall[0].gesture).toEqual({
    simultaneous: ['pinch', 'pan', 'tap'],
  });
});

describe('pinch', () => {
  it('multiplies the scale by each change', () => {
    renderPhoto();

    pinchBy(2);
    pinchBy(1.5);

    expect(getTransform().scale).toBe(3);
  });

  it.each([
    [0.5, 1],
    [10, 6],
  ])('limits a change of %s to scale %s', (scaleChange, expectedScale) => {
    renderPhoto();

    pinchBy(scaleChange);

    expect(getTransform().scale).toBe(expectedScale);
  });
});

describe('pan', () => {
  it('adds each change to the offset', () => {
    renderPhoto();
    pinchBy(2);

    panBy(30, -40);
    panBy(20, -10);

    expect(getTransform()).toMatchObject({ translateX: 50, translateY: -50 });
  });

  it('stops at the edges of the scaled photo', () => {
    renderPhoto();
    pinchBy(2);

    panBy(1000, -1000);

    expect(getTransform()).toMatchObject({ translateX: 200, translateY: -300 });
  });

  it('moves back at once after a pan beyond the edge', () => {
    renderPhoto();
    pinchBy(2);
    panBy(1000, 0);

    panBy(-50, 0);

    expect(getTransform().translateX).toBe(150);
  });
});

describe('double tap', () => {
  it('requires two taps', () => {
    renderPhoto();

    expect(useTapGesture.mock.lastCall[0].numberOfTaps).toBe(2);
  });

  it('zooms in on an unscaled photo', () => {
    renderPhoto();

    tapTwice();

    expect(getTransform().scale).toBe(2.5);
  });

  it('returns a scaled and moved photo to the whole view', () => {
    renderPhoto();
    pinchBy(2);
    panBy(100, 100);

    tapTwice();

    expect(getTransform()).toEqual({ scale: 1, translateX: 0, translateY: 0 });
  });
});
