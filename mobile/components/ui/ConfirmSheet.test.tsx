import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { renderWithProviders } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

import { ConfirmSheet } from './ConfirmSheet';

async function renderConfirmSheet(props = {}) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderWithProviders(
    <ConfirmSheet
      title="Delete?"
      message="This is final."
      confirmLabel="Delete"
      {...handlers}
      {...props}
    />,
  );
  return handlers;
}

it('confirms when the main button is pressed', async () => {
  const { onConfirm } = await renderConfirmSheet();

  await pressButton('Delete');

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it("cancels on Android's back button", async () => {
  const { onCancel } = await renderConfirmSheet();

  fireEvent(screen.getByText('Delete?'), 'requestClose');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('disables "Cancel" while the confirmed action runs', async () => {
  await renderConfirmSheet({ isLoading: true });

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

it('closes the keyboard, which would cover its buttons', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderConfirmSheet();

  expect(dismissKeyboard).toHaveBeenCalled();
});
