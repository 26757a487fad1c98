// Plays a ramp through the audio library's own sample player, with a loop far from its start, and
// prints which frames of the sample come out.
#include <audioapi/core/utils/buffer/SingleBufferProcessor.h>
#include <cstdio>

using namespace audioapi;

// The one part of React Native that a buffer links against.
facebook::jsi::MutableBuffer::~MutableBuffer() = default;

int main() {
  auto sample = std::make_shared<AudioBuffer>(10000, 1, 44100.0f);
  for (size_t frame = 0; frame < 10000; frame++) sample->getChannel(0)->span()[frame] = frame;
  auto output = std::make_shared<DSPAudioBuffer>(128, 1, 44100.0f);

  SingleBufferProcessor player([] {});
  player.setBuffer(sample);
  player.setLoop(true);
  player.setStartFrame(8000);
  player.setEndFrame(10000);
  for (double start : {0.0, 9900.0}) {
    player.setPosition(start);
    player.process(output, 0, 128, 2.0, true);
    std::printf("%.0f ", output->getChannel(0)->span()[100]);
  }
}
