import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { useConnection } from '@/state/connection';

const onPress = jest.fn();

beforeEach(() => useConnection.setState({ hasNetwork: true }));

test('calls onPress without the press event', () => {
  render(<Button label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: {} });
  expect(onPress.mock.calls).toEqual([[]]);
});

test('uses spokenLabel as its accessible name', () => {
  render(<Button label="Call" spokenLabel="Call Taaza Sabzi" onPress={onPress} />);
  expect(screen.getByRole('button')).toHaveAccessibleName('Call Taaza Sabzi');
});

test.each([{ isDisabled: true }, { isPending: true }])('ignores a press with %j', (props) => {
  render(<Button label="Save" onPress={onPress} {...props} />);
  fireEvent.press(screen.getByRole('button'));
  expect(onPress).not.toHaveBeenCalled();
});

test('is disabled offline when it needs a connection', () => {
  useConnection.setState({ hasNetwork: false });
  render(<Button needsConnection label="Save" onPress={onPress} />);
  expect(screen.getByRole('button')).toBeDisabled();
});
