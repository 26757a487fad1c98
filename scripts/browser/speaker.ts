/// <reference lib="dom" />
import type { BrowserContext, Page } from '@playwright/test';

/** For `prepare`: copies whatever the app sends to the loudspeaker into an analyser. */
export const withSpeaker = (browser: BrowserContext) =>
  browser.addInitScript(() => {
    const { connect } = AudioNode.prototype;
    Reflect.set(AudioNode.prototype, 'connect', function (this: AudioNode, ...to: unknown[]) {
      if (to[0] instanceof AudioDestinationNode) {
        const analyser = new AnalyserNode(this.context, { fftSize: 8192 });
        Reflect.set(window, 'speaker', analyser);
        Reflect.apply(connect, this, [analyser]);
      }
      return Reflect.apply(connect, this, to);
    });
  });

/** The last fifth of a second that was rendered; silence before the first Play. */
export const listen = (page: Page) =>
  page.evaluate(() => {
    const analyser: AnalyserNode | undefined = Reflect.get(window, 'speaker');
    const samples = new Float32Array(8192);
    analyser?.getFloatTimeDomainData(samples);
    return { samples: Array.from(samples), sampleRate: analyser?.context.sampleRate ?? 48000 };
  });
