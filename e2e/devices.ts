function defineDevice(width: number, height: number) {
  return { viewport: { width, height }, screen: { width, height } };
}

export const PHONE = defineDevice(390, 844);
export const SMALL_PHONE = defineDevice(320, 568);
export const LARGE_PHONE = defineDevice(440, 956);
export const TABLET = defineDevice(1180, 820);
export const PORTRAIT_TABLET = defineDevice(820, 1180);
