import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { DialogHost } from '@/components/ui/DialogHost';
import { useShowDialog } from '@/contexts/ShowDialogContext';

const handleResult = jest.fn();

function showDialogs(...titles) {
  const { result } = renderHook(useShowDialog, { wrapper: DialogHost });
  act(() => {
    for (const title of titles)
      result.current({ title, confirmLabel: 'Yes', dismissLabel: 'No' }).then(handleResult);
  });
}

test.each([
  ['Yes', true],
  ['No', false],
])('pressing %s closes the dialog and resolves to %s', async (name, expectedResult) => {
  showDialogs('Delete item?');
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  expect(handleResult).toHaveBeenCalledWith(expectedResult);
  expect(screen.queryByText('Delete item?')).toBeNull();
});

test('a system close request, such as the back button, resolves to false', async () => {
  showDialogs('Delete item?');
  await act(async () => fireEvent(screen.getByText('Delete item?'), 'requestClose'));
  expect(handleResult).toHaveBeenCalledWith(false);
});

test('shows queued dialogs one at a time', () => {
  showDialogs('First', 'Second');
  expect(screen.queryByText('Second')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Yes' }));
  expect(screen.getByText('Second')).toBeOnTheScreen();
});
