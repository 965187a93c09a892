/** Client-side validation of the content forms' shared fields. The server validates them again. */
import { z } from 'zod';

import { formatInteger } from '../../../utils/formatNumbers';
import { parseInteger } from '../../../utils/parseInteger';
import { getDurationMs } from '../schedule';

export function createIntegerSchema(min: number, max: number) {
  return z
    .string()
    .transform(parseInteger)
    .pipe(
      z
        .number('Enter a whole number.')
        .min(min, `Enter at least ${formatInteger(min)}.`)
        .max(max, `Enter at most ${formatInteger(max)}.`),
    );
}

/** For an amount that can be left empty, which means 0. */
export function createOptionalIntegerSchema(max: number) {
  return z
    .string()
    .transform(text => text.trim() || '0')
    .pipe(createIntegerSchema(0, max));
}

export function createNameSchema(maxLength = 60) {
  return z
    .string()
    .trim()
    .min(1, 'Give it a name.')
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

export const repeatSchema = z.enum(['daily', 'weekly']).nullable();

export const windowSchema = z
  .object({ opensAt: z.string(), closesAt: z.string(), repeat: repeatSchema })
  .refine(values => getDurationMs(values) > 0, {
    path: ['closesAt'],
    error: 'Choose a time after it opens.',
  });
