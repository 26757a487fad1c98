import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const INCLUDES = join(__dirname, '../../node_modules/react-native-audio-api/common/cpp');
const JSI = join(__dirname, '../../node_modules/react-native/ReactCommon/jsi');
const source = (path: string) => join(INCLUDES, 'audioapi', path);
const PLAYER = source('core/utils/buffer/SingleBufferProcessor.cpp');
const withCompiler = spawnSync('g++', ['--version']).status === 0 ? test : test.skip;

test('the installed audio library shares a sample between notes', () => {
  const code = readFileSync(
    source('HostObjects/sources/AudioBufferSourceNodeHostObject.cpp'),
    'utf8',
  );
  expect(code).toContain('copiedBuffer = buffer;');
  expect(code).not.toContain('std::make_shared<AudioBuffer>(*buffer)');
});

test("the installed audio library takes a loop's start as a boundary only in reverse", () => {
  expect(readFileSync(PLAYER, 'utf8')).toMatch(
    /atBoundary\(\) const \{\s+return \(direction_ == BufferProcessingDirection::REVERSE &&/,
  );
});

withCompiler("its compiled player plays a looped sample's attack, and then loops", () => {
  const folder = mkdtempSync(join(tmpdir(), 'loop-attack-'));
  try {
    const program = join(folder, 'play');
    const sources = [
      join(__dirname, 'loopAttack.cpp'),
      PLAYER,
      source('core/utils/buffer/BufferProcessorBase.cpp'),
      source('dsp/VectorMath.cpp'),
    ];
    execFileSync('g++', ['-std=c++20', '-w', '-I', INCLUDES, '-I', JSI, ...sources, '-o', program]);
    expect(execFileSync(program, { encoding: 'utf8' })).toBe('200 8100 ');
  } finally {
    rmSync(folder, { recursive: true });
  }
});
