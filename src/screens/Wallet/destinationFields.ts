import AtSign from 'lucide-react-native/icons/at-sign';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { z } from 'zod';

import type { TextFieldProps } from '../../components/Input/TextField';
import type { RewardType } from '../../store/api/generatedApi';
import { emailSchema } from '../../utils/fieldSchemas';

interface DestinationField {
  /** Refuses only what the server refuses too. The server parses and normalizes the rest. */
  schema: z.ZodType<string, string>;
  /** For a value that passes `schema` and that the server refuses. */
  refusalMessage: string;
  inputProps: Partial<TextFieldProps>;
}

export const DESTINATION_FIELDS: Record<RewardType, DestinationField> = {
  giftCard: {
    schema: emailSchema,
    refusalMessage: "We can't send mail to that address. Check it for typos.",
    inputProps: {
      icon: Mail,
      hint: "We'll mail your code here. You'll also find it in the app.",
      autoComplete: 'email',
      inputMode: 'email',
    },
  },
  topUp: {
    schema: z.string().regex(/[+＋]/, 'Start with + and your country code, like +1 or +44.'),
    refusalMessage: "That isn't a phone number we know. Check the digits and the country code.",
    inputProps: {
      icon: Phone,
      hint: 'The number to top up, starting with + and its country code.',
      placeholder: '+1 201 555 0123',
      autoComplete: 'tel',
      inputMode: 'tel',
    },
  },
  payment: {
    // Spreading counts code points, as the server does.
    schema: z
      .string()
      .trim()
      .refine(handle => [...handle].length >= 3, 'Handles have at least 3 characters.')
      .refine(handle => [...handle].length <= 64, 'Handles have at most 64 characters.'),
    refusalMessage: "We can't pay to that handle. Check it for typos.",
    inputProps: {
      icon: AtSign,
      hint: 'The username or e-mail of the account we should pay.',
      autoComplete: 'off',
    },
  },
};
