/** Client-side validation of fields that several forms share. The server validates them again. */
import { z } from 'zod';

/** Printable ASCII, `@`, then any domain: `z.email()` refuses the international ones. */
export const emailSchema = z
  .string()
  .trim()
  .regex(
    /^[!-?A-~]+@[^\s@.]+([.。．｡][^\s@.。．｡]+)+$/,
    'Enter an e-mail address like name@example.com.',
  );

export const reasonSchema = z
  .string()
  .trim()
  .min(3, 'Give a reason of at least 3 characters.')
  .max(500, 'Keep it under 500 characters.');

/** A display or team name. Spreading counts code points, as the server does. */
export const nicknameSchema = z
  .string()
  .trim()
  .refine(name => [...name].length >= 3, 'Use at least 3 characters.')
  .refine(name => [...name].length <= 20, 'Use at most 20 characters.');

export const ticketMessageSchema = z.string().trim().max(2000, 'Use at most 2,000 characters.');
