import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { PublicDraw } from '../../../store/api/generatedApi';

const MAX_LISTED_SKIPPED_NUMBERS = 5;

export interface DrawVerification {
  isSeedValid: boolean;
  /** Null for a draw without a winner. */
  computedNumber: number | null;
  skippedCount: number;
  /** The first few of the numbers that were drawn before the winning one. */
  skippedNumbers: number[];
}

export function buildAttemptMessage({ id, totalEntryCount }: PublicDraw, attempt: number): string {
  return `${id}:${totalEntryCount}:${attempt}`;
}

/** Recomputes a drawn result from its published seed, as docs/rules/draws.md defines it. */
export function verifyDraw(draw: PublicDraw, expectedSeedHash: string): DrawVerification {
  const { totalEntryCount, attemptCount } = draw;
  const seed = hexToBytes(draw.seed ?? '');

  function computeNumber(attempt: number): number {
    const digest = hmac(sha256, seed, utf8ToBytes(buildAttemptMessage(draw, attempt)));
    return 1 + Number(BigInt(`0x${bytesToHex(digest)}`) % BigInt(totalEntryCount));
  }

  const skippedCount = Math.max(attemptCount - 1, 0);
  return {
    isSeedValid: bytesToHex(sha256(seed)) === expectedSeedHash,
    computedNumber: attemptCount === 0 ? null : computeNumber(attemptCount - 1),
    skippedCount,
    skippedNumbers: Array.from(
      { length: Math.min(skippedCount, MAX_LISTED_SKIPPED_NUMBERS) },
      (_, attempt) => computeNumber(attempt),
    ),
  };
}
