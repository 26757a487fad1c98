/// <reference lib="dom" />
import type { AudienceFrame, Display } from './display';

const PAGE = `
  <style>
    body { margin: 0; height: 100vh; display: grid; place-content: center; gap: 5vh; overflow: hidden;
      background: #000; font-family: Roboto-Bold, sans-serif; text-align: center }
    p { margin: 0 4vw; line-height: 1.2; overflow-wrap: anywhere; text-wrap: balance }
  </style>
  <p id="line"><span id="sung"></span><span id="unsung"></span></p>
  <p id="next"></p>`;
/** Longer lines are set smaller, so that both always fit the window. */
const FULL_SIZE_LETTERS = 48;

let popup: Window | null = null;
let shown: AudienceFrame | null = null;
let report: (connected: boolean) => void;

function draw() {
  const page = popup?.document;
  if (!page) return;
  const write = (id: string, text = '', color = '') => {
    const element = page.getElementById(id)!;
    element.textContent = text;
    element.style.color = color;
  };
  write('sung', shown?.sung, shown?.sungColor);
  write('unsung', shown?.unsung, shown?.unsungColor);
  write('next', shown?.next, shown?.nextColor);
  if (!shown) return;
  const letters = Math.max(shown.sung.length + shown.unsung.length, shown.next.length);
  const scale = Math.sqrt(Math.min(1, FULL_SIZE_LETTERS / letters));
  page.body.style.fontSize = `calc(${scale} * min(7vw, 12.5vh))`;
  page.body.style.background = shown.backgroundColor;
}

export const display: Display = {
  hint: 'In a browser, the display is a second window. Open it, then drag it to the TV.',
  open() {
    popup = window.open('', '', 'popup,width=960,height=540');
    if (!popup) return false;
    popup.document.title = 'Lyrics';
    popup.document.body.innerHTML = PAGE;
    // The app's style sheets hold its fonts.
    document.querySelectorAll<HTMLLinkElement>('link[rel=stylesheet]').forEach(({ rel, href }) => {
      popup?.document.head.append(Object.assign(document.createElement('link'), { rel, href }));
    });
    popup.addEventListener('pagehide', () => {
      popup = null;
      report(false);
    });
    draw();
    report(true);
    return true;
  },
  watch(listener) {
    report = listener;
    addEventListener('pagehide', () => popup?.close());
  },
  async show(frame) {
    shown = frame;
    draw();
  },
  async hide() {
    shown = null;
    draw();
  },
};
