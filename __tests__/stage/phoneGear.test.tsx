import { eventually, installApp, phone, seen, tap } from '../support/phoneApp';
import { act, screen, userEvent } from '@testing-library/react-native';

beforeEach(installApp);

async function openSample() {
  await tap('Library');
  await userEvent.press(screen.getByText('Lanterns'));
  await eventually(() => screen.getByLabelText('Play'));
}

test('the second screen is disabled, with a hint, until a display is connected', async () => {
  await openSample();
  expect(screen.getByLabelText('Second screen')).toBeDisabled();
  await tap('No display is connected');
  await seen(/Connect a TV or monitor/);
  await tap('Close');

  await act(() => phone.display.emit('onDisplayChanged', { connected: true }));
  expect(phone.display.show).not.toHaveBeenCalled();
  await tap('Second screen');
  expect(phone.display.show).toHaveBeenLastCalledWith(
    expect.objectContaining({ sung: '', unsung: expect.stringContaining('ferry') }),
  );
  await tap('Second screen');
  expect(phone.display.hide).toHaveBeenCalledTimes(1);
});

test("a pedal is heard in pieces, and starts the song on the port's own clock", async () => {
  const receive = bytes => act(() => phone.midi.emit('onBytes', { input: 'pedal', bytes }));
  await tap('Settings');
  await tap('Sound module');
  await tap('Learn Play/Stop');
  await receive([0xb0, 64]);
  await receive([127, 64, 0]);
  await seen('Controller 64');

  await openSample();
  await receive([64, 0xf8, 127]);
  await eventually(() => expect(phone.midi.send).toHaveBeenCalled());
  const [[bytes, atMs]] = phone.midi.send.mock.calls;
  expect(bytes).toBeInstanceOf(Uint8Array);
  expect(atMs).toBeCloseTo(phone.midi.now(), -3);
});

test('the store can unlock the app unasked, and its button has no stand-in wording', async () => {
  await tap('Settings');
  expect(screen.getByLabelText('Unlock')).toBeEnabled();
  phone.store.owned = true;
  await act(() => phone.store.emit('onPurchasesChanged'));
  await seen(/^Full version/);
  expect(screen.getByLabelText('Unlock')).toBeDisabled();
});
