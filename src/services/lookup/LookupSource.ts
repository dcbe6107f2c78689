import type { Release } from '@/domain/release';

export type ReleaseQuery =
  | { type: 'barcode'; barcode: string }
  /** One of the two can be empty. */
  | { type: 'name'; artist: string; title: string }
  | { type: 'catalogNo'; catalogNo: string };

/** A music database. Every method rejects when the source fails or `signal` aborts. */
export interface LookupSource {
  /** Resolves to no releases only when the source answered that it has none. */
  lookup(query: ReleaseQuery, signal: AbortSignal): Promise<Release[]>;
  /** Resolves to the release with its original year and genres, or to null for an unknown id. */
  getRelease(sourceId: string, signal: AbortSignal): Promise<Release | null>;
}

export interface PrimarySource extends LookupSource {
  /** Resolves to the ids of the releases that are linked to a release of the fallback source. */
  findLinkedIds(fallbackId: string, signal: AbortSignal): Promise<string[]>;
}

export interface FallbackSource extends LookupSource {
  verifyToken(signal: AbortSignal): Promise<void>;
}

/** Covers for the releases of the primary source. */
export interface CoverSource {
  findCoverUrl(release: Release, signal: AbortSignal): Promise<string | null>;
  /** For a list of results. The image may not exist. */
  getThumbnailUrl(release: Release): string | null;
}

export type FailureReason = 'timeout' | 'unavailable' | 'unauthorized';

/** It has no `cause`, because the HTTP client's errors hold the request's Authorization header. */
export class LookupError extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, message: string) {
    super(message);
    this.name = 'LookupError';
    this.reason = reason;
  }
}

export function getFailureReason(error: unknown): FailureReason {
  return error instanceof LookupError ? error.reason : 'unavailable';
}
