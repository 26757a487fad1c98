import { Pacer } from '../../tasks/library/pacer';

jest.useFakeTimers();

const taking = (ms: number) => () => jest.setSystemTime(Date.now() + ms);

test('it learns what a file costs, and holds back only what the output cannot ride out', async () => {
  const pacer = new Pacer();
  await pacer.run(1_000_000, taking(1000));
  const waits = output => {
    pacer.output.set(output);
    return [20_000, 100_000, 300_000].map(size => pacer.mustWait(size));
  };
  expect(waits(null)).toEqual([false, false, false]);
  expect(waits('synth')).toEqual([false, false, true]);
  expect(waits('port')).toEqual([false, true, true]);
});

test('beside a song, slow work is followed by a rest as long, whoever asks next', async () => {
  const pacer = new Pacer();
  pacer.output.set('synth');
  const next = jest.fn();
  void pacer.run(1000, taking(50));
  void pacer.run(1000, next);
  await jest.advanceTimersByTimeAsync(49);
  expect(next).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(2);
  expect(next).toHaveBeenCalled();
});
