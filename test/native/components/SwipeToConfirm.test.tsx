import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SwipeToConfirm } from '@/components/cart/SwipeToConfirm';

const TRACK_WIDTH = 350;
const FULL_SWIPE = { translationX: 274, translationY: 0 };
const onConfirm = jest.fn();

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

async function renderSlider(props = {}) {
  render(<SwipeToConfirm isDisabled={false} isPending={false} onConfirm={onConfirm} {...props} />);
  const track = screen.getByTestId('confirm-slider', { includeHiddenElements: true });
  fireEvent(track, 'layout', { nativeEvent: { layout: { width: TRACK_WIDTH } } });
  await act(() => jest.runOnlyPendingTimersAsync());
}

async function swipeThumb(translation, finalState = State.END) {
  fireGestureHandler(getByGestureTestId('confirm-swipe'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, ...translation },
    { state: finalState, ...translation },
  ]);
  await act(() => jest.runOnlyPendingTimersAsync());
}

test.each([
  ['straight', FULL_SWIPE],
  ['slightly curved', { ...FULL_SWIPE, translationY: 40 }],
])('a %s full swipe confirms once', async (_, translation) => {
  await renderSlider();
  await swipeThumb(translation);
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test.each([
  ['half', { ...FULL_SWIPE, translationX: 137 }],
  ['diagonal', { ...FULL_SWIPE, translationY: -200 }],
  ['backward', { ...FULL_SWIPE, translationX: -274 }],
])('a %s swipe does not confirm', async (_, translation) => {
  await renderSlider();
  await swipeThumb(translation);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('a swipe that the system cancels does not confirm', async () => {
  await renderSlider();
  await swipeThumb(FULL_SWIPE, State.CANCELLED);
  expect(onConfirm).not.toHaveBeenCalled();
});

test.each([{ isDisabled: true }, { isPending: true }])('ignores a swipe with %j', async (props) => {
  await renderSlider(props);
  await swipeThumb(FULL_SWIPE);
  expect(onConfirm).not.toHaveBeenCalled();
});
