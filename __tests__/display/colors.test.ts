import { PALETTES } from '../../controls/palette';
import { COLOR_PARTS, withTheme } from '../../screens/settings/swatches';
import { sheetColors } from '../../screens/sheet/sheetColors';

const channels = hex => [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16) / 255);

/** As WCAG 2 defines it, for text of some opacity on a ground. */
function contrast(text, ground, opacity = 1) {
  const luminance = color => {
    const [r, g, b] = color.map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
    return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
  };
  const under = channels(ground);
  const over = channels(text).map((c, i) => opacity * c + (1 - opacity) * under[i]);
  const ratio = luminance(over) / luminance(under);
  return Math.max(ratio, 1 / ratio);
}

describe.each(['dark', 'light'])('the %s theme', theme => {
  const colors = sheetColors(theme, {});
  const { page } = PALETTES[theme];
  const inks = [colors.sung, colors.unsung, colors.chord, colors.faint];
  const offered = part => COLOR_PARTS.find(each => each.part === part).swatches.map(s => s[theme]);

  test('has a contrast of 4.5 for every text colour on the page and on every highlight', () => {
    const weak = [...inks, ...offered('sung')].flatMap(ink =>
      [page, colors.highlight, ...offered('highlight')]
        .filter(ground => contrast(ink, ground) < 4.5)
        .map(ground => `${ink} on ${ground}`),
    );
    expect(weak).toEqual([]);
  });

  test('keeps it on lines that are over', () => {
    expect(inks.filter(ink => contrast(ink, page, colors.pastOpacity) < 4.5)).toEqual([]);
  });
});

test('a picked colour takes the other theme’s shade, and the rest follow the theme', () => {
  const { theme, colors } = withTheme({ theme: 'dark', colors: { sung: '#ffffff' } }, 'light');
  expect(sheetColors(theme, colors)).toMatchObject({
    sung: '#000000',
    chord: PALETTES.light.warning,
  });
});
