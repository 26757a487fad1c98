import { fillIn, installApp, pass, seen, tap } from '../support/phoneApp';
import { act, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';

const hideKeyboard = () => DeviceEventEmitter.emit('keyboardDidHide', {});

/** The field shows the tempo in use only once it is taken: it then loses the spare zero. */
async function typeTempo() {
  await installApp();
  await userEvent.press(screen.getByText('Lanterns'));
  await seen('BPM');
  await fillIn('BPM', '090');
  expect(screen.getByLabelText('BPM')).toHaveDisplayValue('090');
}

test('a typed tempo is taken when the keyboard is put away', async () => {
  await typeTempo();
  await act(hideKeyboard);
  expect(screen.getByLabelText('BPM')).toHaveDisplayValue('90');
});

test('Play puts the keyboard away and takes the typed tempo', async () => {
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => setTimeout(hideKeyboard, 250));
  await typeTempo();
  await tap('Play');
  await pass(300);
  expect(screen.getByLabelText('BPM')).toHaveDisplayValue('90');
});
