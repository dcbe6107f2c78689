/** The zero of Arabic-Indic, Persian, Devanagari, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x0e50, 0xff10];

/** A number pad types the digits of the keyboard's language, which `Number` does not read. */
export function convertDigitsToAscii(text: string): string {
  return text.replace(/[^ -~]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}
