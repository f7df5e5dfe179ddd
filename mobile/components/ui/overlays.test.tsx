import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, View } from 'react-native';
import { Dialog } from './Dialog';
import { Sheet } from './Sheet';
import { showToast, ToastHost } from './Toast';

jest.useFakeTimers();

// An iPhone has no back button. Its screen reader has a gesture for it.
const pressSystemBack = () =>
  Platform.OS === 'ios'
    ? fireEvent(screen.getAllByRole('heading').at(-1), 'accessibilityEscape')
    : fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose');

test("the system's back button closes a sheet, and asks first if that would lose input", () => {
  // The sheet warns that its scroll view has no native handle, which is true under Jest.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const onClose = jest.fn();
  const sheet = (dirty) => (
    <Sheet title="Edit" dirty={dirty} onClose={onClose}>
      {null}
    </Sheet>
  );
  render(sheet(true));
  pressSystemBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  pressSystemBack();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();

  screen.rerender(sheet(false));
  pressSystemBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a toast outlives the dialog that raised it, and leaves once its action is taken', () => {
  const undo = jest.fn();
  const app = (asking) => (
    <View>
      <ToastHost />
      {asking && (
        <Dialog
          icon="checkmark"
          title="Resolve?"
          confirmLabel="Resolve"
          onConfirm={jest.fn()}
          onClose={jest.fn()}
        />
      )}
    </View>
  );
  render(app(true));
  act(() => showToast({ text: 'Resolved.', action: { label: 'Undo', onPress: undo } }));
  screen.rerender(app(false));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Resolved.')).toBeNull();
});
