/// <reference lib="dom" />
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../App';

// A phone has its fonts before the first frame; the browser is made to match.
const fonts: Promise<FontFace>[] = [];
document.fonts.forEach(font => fonts.push(font.load()));
void Promise.all(fonts).then(() =>
  createRoot(document.getElementById('root')!).render(createElement(App)),
);
