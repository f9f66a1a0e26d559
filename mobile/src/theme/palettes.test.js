import { PALETTES } from './palettes';

/** As WCAG defines it. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const weakest = (inks, grounds) =>
  Math.min(...inks.flatMap((ink) => grounds.map((ground) => contrast(ink, ground))));

describe.each(Object.values(PALETTES))('the $scheme palette', ({ colors, tones }) => {
  const surfaces = [colors.page, colors.card, colors.lifted, colors.field];

  test('keeps text readable on every surface and button', () => {
    const inks = [colors.text, colors.textQuiet, colors.caption, colors.accentText];
    expect(weakest(inks, surfaces)).toBeGreaterThanOrEqual(4.5);
    expect(
      weakest([colors.buttonLabel], [colors.buttonFill, tones.danger.solid]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test('keeps field edges and the focus visible', () => {
    expect(weakest([colors.outline, colors.accent], surfaces)).toBeGreaterThanOrEqual(3);
  });

  test.each(Object.entries(tones))('keeps the %s tone readable', (_, { solid, text, tint }) => {
    expect(weakest([text, colors.text], [tint, ...surfaces])).toBeGreaterThanOrEqual(4.5);
    expect(weakest([solid], surfaces)).toBeGreaterThanOrEqual(3);
  });
});
