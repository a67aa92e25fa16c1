import { DARK, LIGHT } from './palettes';

const channels = (color) => color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
const washed = (ink, ground) => ink.map((value, i) => 0.1 * value + 0.9 * ground[i]);

function contrast(...colors) {
  const [dark, light] = colors
    .map((color) =>
      color.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)),
    )
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
    .sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('%s text keeps a contrast of 4.5 on every surface, and on its own tint', (_, palette) => {
  const { text, muted, faint, accent, good, caution, bad, houses, page, card, inset, insetStrong } = palette;
  const weak = [text, muted, faint, accent, good, caution, bad, ...Object.values(houses)].filter((color) => {
    const ink = channels(color);
    const grounds = [
      ...[page, card, inset, insetStrong].map(channels),
      washed(ink, channels(page)),
      washed(ink, channels(card)),
    ];
    return grounds.some((ground) => contrast(ink, ground) < 4.5);
  });
  expect(weak).toEqual([]);
});
