const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;
const BARCODE_PATTERN = /^(?:\d{8}|\d{12,13})$/;

export function removeBarcodeSeparators(input: string): string {
  return input.replace(SEPARATOR_PATTERN, '');
}

function hasValidCheckDigit(digits: string): boolean {
  let sum = 0;
  for (let offset = 0; offset < digits.length; offset += 1) {
    sum += Number(digits[digits.length - 1 - offset]) * (offset % 2 === 0 ? 1 : 3);
  }
  return sum % 10 === 0;
}

/** Returns the UPC-A that the 8 `digits` abbreviate, or null when they are not a valid UPC-E. */
export function expandUpcE(digits: string): string | null {
  if (!/^[01]\d{7}$/.test(digits)) return null;
  const expanded = `${digits[0]}${expandUpcEBody(digits.slice(1, 7))}${digits[7]}`;
  return hasValidCheckDigit(expanded) ? expanded : null;
}

function expandUpcEBody(body: string): string {
  const lastDigit = body.slice(5);
  if (lastDigit <= '2') return `${body.slice(0, 2)}${lastDigit}0000${body.slice(2, 5)}`;
  if (lastDigit === '3') return `${body.slice(0, 3)}00000${body.slice(3, 5)}`;
  if (lastDigit === '4') return `${body.slice(0, 4)}00000${body.slice(4, 5)}`;
  return `${body.slice(0, 5)}0000${lastDigit}`;
}

/**
 * Returns a key that is equal for equal barcodes (13 digits, or 8 for an EAN-8), or null when
 * `input` is not a valid EAN-13, UPC-A, EAN-8 or UPC-E.
 */
export function normalizeBarcode(input: string): string | null {
  const digits = removeBarcodeSeparators(input);
  if (!BARCODE_PATTERN.test(digits)) return null;
  if (digits.length > 8) return hasValidCheckDigit(digits) ? digits.padStart(13, '0') : null;

  // EAN-8 codes that start with 0 are reserved for use inside one shop, so UPC-E is tried first.
  const upcA = expandUpcE(digits);
  if (upcA !== null) return `0${upcA}`;
  return hasValidCheckDigit(digits) ? digits : null;
}

/** Returns the items that have `barcode` in any of its forms. */
export function filterByBarcode<Item extends { barcode: string | null }>(
  items: readonly Item[],
  barcode: string,
): Item[] {
  const key = normalizeBarcode(barcode);
  // Every form ends in the same check digit, which rules out most items without parsing them.
  const checkDigit = key?.at(-1);
  if (checkDigit === undefined) return [];
  return items.filter(
    (item) => item.barcode?.endsWith(checkDigit) && normalizeBarcode(item.barcode) === key,
  );
}
