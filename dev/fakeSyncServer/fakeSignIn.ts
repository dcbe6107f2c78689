import type { Clock } from '@/domain/time';

import { createErrorResponse, type FakeResponse } from './fakeHttp';

/** The fake sends no mail. This code signs in to any address for which a code was requested. */
export const FAKE_SIGN_IN_CODE = '12345678';

const HOUR_MS = 60 * 60 * 1000;
const CODE_LIFETIME_MS = 10 * 60 * 1000;
const MAX_SENDS_PER_HOUR = 5;
const MAX_ATTEMPTS = 5;

export interface FakeSignIn {
  requestCode(email: string): FakeResponse;
  consumeCode(email: string, code: string): boolean;
}

export function createFakeSignIn(clock: Clock): FakeSignIn {
  const codes = new Map<string, { expiryTime: number; attemptCount: number }>();
  const sendTimes = new Map<string, number[]>();

  return {
    requestCode(email) {
      if (!/^[^@\s]+@[^@\s]+$/.test(email)) return createErrorResponse(400, 'invalidEmail');
      const now = clock().getTime();
      const recentTimes = (sendTimes.get(email) ?? []).filter((time) => time > now - HOUR_MS);
      if (recentTimes.length >= MAX_SENDS_PER_HOUR) {
        const seconds = Math.ceil((Math.min(...recentTimes) + HOUR_MS - now) / 1000);
        return {
          ...createErrorResponse(429, 'rateLimited'),
          headers: { 'retry-after': `${seconds}` },
        };
      }
      sendTimes.set(email, [...recentTimes, now]);
      codes.set(email, { expiryTime: now + CODE_LIFETIME_MS, attemptCount: 0 });
      return { status: 202 };
    },
    consumeCode(email, code) {
      const active = codes.get(email);
      if (!active || active.expiryTime <= clock().getTime()) return false;
      active.attemptCount += 1;
      return (
        active.attemptCount <= MAX_ATTEMPTS && code === FAKE_SIGN_IN_CODE && codes.delete(email)
      );
    },
  };
}
