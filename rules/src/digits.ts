/** An Arabic or Persian keyboard types its own digits, and a CJK one full-width digits. */
export const toLatinDigits = (typed: string) =>
  typed.replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16));
