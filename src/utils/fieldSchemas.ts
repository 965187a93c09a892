/** Early answers for fields that several forms share. The server decides. */
import { z } from 'zod';

/** Looser than `z.email()`, which refuses the international addresses that the server accepts. */
export const emailSchema = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter an e-mail address like name@example.com.');

export const reasonSchema = z
  .string()
  .trim()
  .min(3, 'Give a reason of at least 3 characters.')
  .max(500, 'Keep it under 500 characters.');
