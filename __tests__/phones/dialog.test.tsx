import { act, render } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Dialog } from '../../controls/Dialog';

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

test('a dialog that iOS refuses is presented again until it shows, and then left alone', async () => {
  jest.useFakeTimers();
  let isPickerUp = true;
  let timesShown = 0;
  jest.spyOn(Modal.prototype, 'componentDidMount').mockImplementation(function () {
    if (isPickerUp) return;
    timesShown++;
    this.props.onShow?.();
  });

  await render(<Dialog title="Unlock full playback" onCancel={() => {}} />);
  for (let second = 0; second < 3; second++) await pass(1000);
  isPickerUp = false;
  await pass(1000);
  expect(timesShown).toBe(1);

  for (let second = 0; second < 3; second++) await pass(1000);
  expect(timesShown).toBe(1);
});
