export const CODE_LENGTH = 8;
export const RESEND_DELAY_MS = 30 * 1000;
const CODE_LIFETIME_MS = 10 * 60 * 1000;
const MAX_CODE_ATTEMPTS = 5;

/** The zero of each script whose number pad can type its own digits. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0xe50, 0xff10];

export type CodeRefusal = 'wrong' | 'expired' | 'exhausted';

/** Keeps the first `CODE_LENGTH` digits of typed or pasted `text`, as ASCII. */
export function extractCodeDigits(text: string): string {
  return [...text]
    .flatMap((character) =>
      ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero).filter(
        (digit) => digit >= 0 && digit <= 9,
      ),
    )
    .slice(0, CODE_LENGTH)
    .join('');
}

/** The server gives one answer for all three cases, so the device tells them apart. */
export function classifyCodeRefusal(refusalCount: number, codeAgeMs: number): CodeRefusal {
  if (codeAgeMs >= CODE_LIFETIME_MS) return 'expired';
  return refusalCount >= MAX_CODE_ATTEMPTS ? 'exhausted' : 'wrong';
}
