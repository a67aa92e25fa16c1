import { z } from 'zod';

// The server, the back office and the viewer all draw with pdf.js, and must show the same page.

const textField = z.object({
  id: z.string(),
  fieldType: z.literal('Tx'),
  fieldValue: z.string().trim().min(1),
  hidden: z.literal(false),
  password: z.literal(false),
  multiLine: z.boolean(),
  rotation: z.number().default(0),
  rect: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  defaultAppearanceData: z.object({ fontSize: z.number(), fontColor: z.custom<Uint8ClampedArray>() }),
});
export type TextField = z.infer<typeof textField>;

const mark = textField
  .pick({ rect: true })
  .extend({ subtype: z.string().refine((name) => !['Widget', 'Link', 'Popup'].includes(name)) });
const glyph = z.object({ unicode: z.string() });

interface Page {
  getAnnotations(): Promise<unknown[]>;
  getOperatorList(): Promise<{ fnArray: number[]; argsArray: (unknown[] | null)[] }>;
}

type Operators = Record<'beginAnnotation' | 'showText', number>;

const overlap = (a: TextField['rect'], b: TextField['rect']) =>
  a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

const withoutSpaces = (text: string) => text.replace(/\s/g, '');

async function textShownById(page: Page, operators: Operators): Promise<Map<unknown, string>> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const shown = new Map<unknown, string>();
  let id: unknown;
  fnArray.forEach((operator, index) => {
    const argument = argsArray[index]?.[0];
    if (operator === operators.beginAnnotation) id = argument;
    if (!id || operator !== operators.showText || !Array.isArray(argument)) return;
    const letters = argument.map((item) => glyph.safeParse(item).data?.unicode ?? '');
    shown.set(id, (shown.get(id) ?? '') + withoutSpaces(letters.join('')));
  });
  return shown;
}

/** A field that shows something other than its value is left as it is: it may be masking a card number. */
function isLost({ fieldValue, rect, defaultAppearanceData }: TextField, shown = ''): boolean {
  if (shown === '') return true;
  if (shown === withoutSpaces(fieldValue)) return rect[3] - rect[1] < defaultAppearanceData.fontSize * 1.35;
  const isMasked = /[*•x]{3}/i.test(shown);
  return (
    !isMasked && [...withoutSpaces(fieldValue)].some((letter) => letter > '~' && !shown.includes(letter))
  );
}

/**
 * The filled fields that pdf.js would leave blank, cut off or garble: those saved without a picture of their text,
 * as LibreOffice saves them, in a box lower than a line or in a font that lacks their letters.
 */
export async function lostFields(page: Page, operators: Operators): Promise<TextField[]> {
  const annotations = await page.getAnnotations();
  const marks = annotations.flatMap((annotation) => mark.safeParse(annotation).data ?? []);
  const filled = annotations
    .flatMap((annotation) => textField.safeParse(annotation).data ?? [])
    // Whoever drew over a field meant to hide it.
    .filter((field) => !marks.some(({ rect }) => overlap(rect, field.rect)));
  if (filled.length === 0) return [];
  const shown = await textShownById(page, operators);
  return filled.filter((field) => isLost(field, shown.get(field.id)));
}
