import { z } from 'zod';

import type { Currency, PlayerDetail } from '../../../store/api/generatedApi';
import { reasonSchema } from '../../../utils/fieldSchemas';
import { formatAmount, formatInteger } from '../../../utils/formatNumbers';
import { parseInteger } from '../../../utils/parseInteger';

const AMOUNT_MESSAGE = 'Enter a whole number above 0.';

export const amountSchema = z
  .string()
  .transform(parseInteger)
  .pipe(z.number(AMOUNT_MESSAGE).positive(AMOUNT_MESSAGE));

export function getBalance(player: PlayerDetail, currency: Currency): number {
  return currency === 'xp' ? player.xpBalance : player.ticketBalance;
}

export function createAdjustmentSchema(player: PlayerDetail) {
  const maxAmount = player.maxAdjustmentAmount;
  return z
    .object({
      sign: z.literal([1, -1]),
      currency: z.enum(['xp', 'ticket']),
      amount: amountSchema.pipe(
        z.number().max(maxAmount, `Enter at most ${formatInteger(maxAmount)}.`),
      ),
      reason: reasonSchema,
    })
    .superRefine(({ sign, currency, amount }, context) => {
      const balance = getBalance(player, currency);
      if (balance + sign * amount < 0) {
        const message = `They only have ${formatAmount(balance, currency)}.`;
        context.addIssue({ code: 'custom', path: ['amount'], message });
      }
    });
}
