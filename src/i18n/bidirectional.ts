/** Makes the paragraph that it starts read from right to left, whatever its first letter is. */
export const RIGHT_TO_LEFT_MARK = '\u200f';

/** Keeps the order of `text` independent of what surrounds it, as a Latin title in Hebrew needs. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
