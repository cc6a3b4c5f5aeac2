// With the `u` flag, the surrogate range matches only halves that have lost their partner.
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** Counts code points, so an emoji isn't charged twice. */
export const lengthOf = (text) => [...text].length;

/** Removes what PostgreSQL can't store. */
export const storable = (text) => text.replaceAll('\0', '').replace(LONE_SURROGATES, '\ufffd');

export const tidyParagraphs = (typed) => storable(typed).replace(/\r\n?/g, '\n').normalize().trim();

export const tidyLine = (typed) => tidyParagraphs(typed).replace(/\s+/g, ' ');

export const compareText = (a, b) => (a < b ? -1 : Number(a > b));

/** The first http or https address in a text, less any punctuation after it. No other kind opens. */
export function linkIn(text) {
  const [, scheme, rest] = text.match(/(?:^|[\s(])(https?):\/\/((?:[^\s<>"()]|\(\S*?\))+)/i) ?? [];
  return scheme ? `${scheme.toLowerCase()}://${rest.replace(/[.,;:!?’”]+$/, '')}` : null;
}
