import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativePinMap } from '@/components/map/NativePinMap';

import { animateToRegion } from '../support/mockMaps';

const PIN = { lat: 28.57, lng: 77.24 };
const PIN_COORDINATE = { latitude: 28.57, longitude: 77.24 };
const TOUCHED_PIN = { lat: 28.571, lng: 77.241 };
const TOUCH_EVENT = { nativeEvent: { coordinate: { latitude: 28.571, longitude: 77.241 } } };
const onPinChange = jest.fn();

function EditableMap({ pin }) {
  return <NativePinMap spokenLabel="Map" pin={pin} onPinChange={onPinChange} />;
}

test('draws Google Maps with a marker at the pin', () => {
  render(<EditableMap pin={PIN} />);
  expect(screen.getByTestId('map').props).toMatchObject({
    provider: 'google',
    initialRegion: PIN_COORDINATE,
  });
  expect(screen.getByTestId('marker')).toHaveProp('coordinate', PIN_COORDINATE);
});

test.each([
  ['map', 'press'],
  ['map', 'poiClick'],
  ['marker', 'dragEnd'],
])('a %s %s event moves the pin', (testId, eventName) => {
  render(<EditableMap pin={PIN} />);
  fireEvent(screen.getByTestId(testId), eventName, TOUCH_EVENT);
  expect(onPinChange).toHaveBeenCalledWith(TOUCHED_PIN);
});

test('a tap on the country view zooms in instead of setting the pin', () => {
  render(<EditableMap pin={null} />);
  fireEvent.press(screen.getByTestId('map'), TOUCH_EVENT);
  expect(onPinChange).not.toHaveBeenCalled();
  expect(animateToRegion).toHaveBeenCalledWith(expect.objectContaining({ latitudeDelta: 4 }));
});

test('a tap sets the first pin after zooming to street level', () => {
  render(<EditableMap pin={null} />);
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { latitudeDelta: 0.01 });
  fireEvent.press(screen.getByTestId('map'), TOUCH_EVENT);
  expect(onPinChange).toHaveBeenCalledWith(TOUCHED_PIN);
});

test('centers a pin that arrived while the map was loading', () => {
  render(<EditableMap pin={null} />);
  screen.rerender(<EditableMap pin={PIN} />);
  expect(animateToRegion).not.toHaveBeenCalled();
  fireEvent(screen.getByTestId('map'), 'mapReady');
  expect(animateToRegion).toHaveBeenCalledWith(expect.objectContaining(PIN_COORDINATE));
});

test('a preview cannot be scrolled, zoomed or edited', () => {
  render(<NativePinMap spokenLabel="Map" pin={PIN} />);
  expect(screen.getByTestId('map').props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
  });
  expect(screen.getByTestId('marker')).toHaveProp('draggable', false);
});
