import type { TextField } from './formFields';

/** In PDF points, as are all sizes here. */
const AUTOMATIC_FONT_SIZE = 12;
const SMALLEST_FONT_SIZE = 3;
const PADDING = 2;

/** What the browser's canvas and the server's have in common. */
interface Pen {
  font: string;
  fillStyle: unknown;
  save(): void;
  restore(): void;
  transform(a: number, b: number, c: number, d: number, e: number, f: number): void;
  rotate(radians: number): void;
  measureText(text: string): { width: number };
  fillText(text: string, x: number, y: number, maxWidth: number): void;
}

function wrap(pen: Pen, paragraph: string, width: number): string[] {
  const lines: string[] = [];
  for (const word of paragraph.split(' ')) {
    const longer = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && pen.measureText(longer).width <= width) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines;
}

/** Writes a field's value on its drawn page, as large as fits. `viewport` is the one that the page was drawn with. */
export function writeField(pen: Pen, field: TextField, viewport: { transform: number[] }): void {
  const { fieldValue, multiLine, rotation, rect, defaultAppearanceData: style } = field;
  const [across, down] = [rect[2] - rect[0], rect[3] - rect[1]];
  const [width, height] = rotation % 180 ? [down - 2 * PADDING, across] : [across - 2 * PADDING, down];
  if (Math.min(width, height) < SMALLEST_FONT_SIZE) return;

  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = viewport.transform;
  pen.save();
  pen.transform(a, b, c, d, e, f);
  // From the field's centre, with y downward as a canvas writes.
  pen.transform(1, 0, 0, -1, rect[0] + across / 2, rect[1] + down / 2);
  pen.rotate((-rotation * Math.PI) / 180);
  pen.fillStyle = `rgb(${style.fontColor.join()})`;

  const paragraphs = fieldValue.split(/\r\n?|\n/);
  for (
    let size = Math.min(style.fontSize || AUTOMATIC_FONT_SIZE, height);
    size >= SMALLEST_FONT_SIZE;
    size *= 0.9
  ) {
    pen.font = `${size}px "Liberation Sans", Arial, sans-serif`;
    const lines = multiLine ? paragraphs.flatMap((text) => wrap(pen, text, width)) : [paragraphs.join(' ')];
    if (lines.length * size > height) continue;
    const top = multiLine ? -height / 2 : -size / 2;
    lines.forEach((line, index) => pen.fillText(line, -width / 2, top + (index + 0.8) * size, width));
    break;
  }
  pen.restore();
}
