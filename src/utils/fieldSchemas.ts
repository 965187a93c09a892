/** Early answers for fields that several forms share. The server decides. */
import { z } from 'zod';

/** Looser than `z.email()`, which refuses the international addresses that the server accepts. */
export const emailSchema = z
  .string()
  .trim()
  .regex(
    /^[^\s@]+@[^\s@.]+([.。．｡][^\s@.。．｡]+)+$/,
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

/** For a name that passes `nicknameSchema` and that the server answers with `validation_failed`. */
export const NICKNAME_REFUSAL_MESSAGE =
  "That name isn't allowed. Avoid hidden characters and names that look like our staff.";
