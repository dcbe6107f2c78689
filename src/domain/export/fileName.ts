import { lightFormat } from 'date-fns/lightFormat';

/** For example `sleevepick-crate-2027-03-12.csv`, dated in the device's time zone. */
export function createFileName(subject: string, extension: string, now: Date): string {
  return `sleevepick-${subject}-${lightFormat(now, 'yyyy-MM-dd')}.${extension}`;
}
