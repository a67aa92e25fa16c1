/**
 * What a payment carries to name its member: the start of the account's id, so it survives a new username or
 * address. It fits the 18 characters that the strictest bank transfers allow.
 */
export const memberReferenceOf = (userId: string) =>
  `RUN-${userId.replace('-', '').slice(0, 12).toUpperCase()}`;

/** Finds one in the words around it, as a bank or a payment page hands it back. Gives the start of the id. */
export function idPrefixIn(words: string): string | undefined {
  const [, head, tail] = /\bRUN[-\s]?([\da-f]{8})([\da-f]{4})\b(?!\S*@)/i.exec(words) ?? [];
  return head && `${head}-${tail}`.toLowerCase();
}

const PLACEHOLDER = /(\{|%7B)reference(\}|%7D)/gi;

/** The reference takes the place of "{reference}", or else is added as a parameter of that name. */
export function paymentUrlFor(paymentLink: string, reference: string): string {
  const filled = paymentLink.replace(PLACEHOLDER, reference);
  if (filled !== paymentLink) return filled;
  return paymentLink.replace(
    /^[^#]*/,
    (page) => `${page}${page.includes('?') ? '&' : '?'}reference=${reference}`,
  );
}
