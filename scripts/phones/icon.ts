// Draws the app's mark, and writes it as the icon and the launch image of both native projects.
import { writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { PALETTES } from '../../controls/palette';
import { chromiumPath } from '../browser/chromium';
import { ANDROID_APP, IOS_APP } from './project';

const { page, ink, sung, warning } = PALETTES.dark;

const word = (left: number, right: number, top: number) =>
  `M${left + 3},${top} H${right - 3} a3,3 0 0 1 0,6 H${left + 3} a3,3 0 0 1 0,-6 Z`;
const noteHead = (x: number, y: number) =>
  `M${x},${y} a6,4.4 -20 0 1 11.3,-4.1 a6,4.4 -20 0 1 -11.3,4.1 Z`;

/**
 * Two notes in the chords' colour over a line of words, half sung. The grid is Android's: 108 units
 * square, of which the middle 72 show, cut to any shape that holds a circle of 66.
 */
const SHAPES = [
  { colour: warning, path: 'M47.6,55 V32.5 L69.7,27.5 V51 H66.7 V34.4 L50.6,38 V55 Z' },
  { colour: warning, path: noteHead(39.1, 57.95) },
  { colour: warning, path: noteHead(58.2, 53.95) },
  { colour: sung, path: word(30, 41, 67) },
  { colour: sung, path: word(44, 60, 67) },
  { colour: ink, path: word(63, 78, 67) },
];

function svg(size: number) {
  const paths = SHAPES.map(({ colour, path }) => `  <path fill="${colour}" d="${path}"/>\n`);
  const frame = `width="${size}" height="${size}" viewBox="18 15 72 72"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${frame}>\n${paths.join('')}</svg>\n`;
}

function vectorDrawable() {
  const paths = SHAPES.map(
    ({ colour, path }) => `    <path android:fillColor="${colour}" android:pathData="${path}" />\n`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:translateY="3">
${paths.join('')}  </group>
</vector>
`;
}

async function main() {
  writeFileSync(`${ANDROID_APP}/src/main/res/drawable/mark.xml`, vectorDrawable());
  writeFileSync(`${IOS_APP}/Images.xcassets/LaunchMark.imageset/mark.svg`, svg(144));

  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const tab = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  await tab.setContent(`<body style="margin:0;background:${page}">${svg(1024)}`);
  await tab.screenshot({ path: `${IOS_APP}/Images.xcassets/AppIcon.appiconset/icon.png` });
  await browser.close();
}

void main();
