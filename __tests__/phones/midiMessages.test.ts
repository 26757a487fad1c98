import fc from 'fast-check';
import { channelMessageReader } from '../../modules/midi-ports/messages';

const hex = bytes => Buffer.from(bytes).toString('hex');

function messagesOf(packets) {
  const messages = [];
  const hear = channelMessageReader(message => messages.push(message));
  packets.forEach(([input, bytes]) => hear({ input, bytes: [...Buffer.from(bytes, 'hex')] }));
  return messages.map(hex).join(' ');
}

test.each([
  ['several messages in a packet', 'b0407fc005903c64', 'b0407f c005 903c64'],
  ['running status', 'b0407f4000c00506', 'b0407f b04000 c005 c006'],
  ['clock and active sensing inside a message', 'b0f840fe7f', 'b0407f'],
  ['SysEx, which ends running status', '903c64f07e7f0901f73c64b0407f', '903c64 b0407f'],
  ['a song position', '903c64f20102', '903c64'],
  ['data before any status', '407fd020', 'd020'],
  ['a message cut short by the next', '903cb0407f', 'b0407f'],
])('reads %s', (_, stream, messages) => {
  expect(messagesOf([['pedal', stream]])).toBe(messages);
});

test('keeps two inputs apart', () => {
  const packets = [
    ['pedal', 'b040'],
    ['keys', '903c'],
    ['pedal', '7f'],
    ['keys', '64'],
  ];
  expect(messagesOf(packets)).toBe('b0407f 903c64');
});

test('gives the same messages wherever the packets are cut', () => {
  const property = fc.property(fc.array(fc.uint8Array()), pieces => {
    const whole = [['pedal', pieces.map(hex).join('')]];
    expect(messagesOf(pieces.map(piece => ['pedal', hex(piece)]))).toBe(messagesOf(whole));
  });
  fc.assert(property, { seed: 1 });
});
