import FileText from 'lucide-react-native/icons/file-text';

import type { ServiceInfo } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';
import type { LegalDocument } from './LegalDocument';

export function buildTermsOfUse(info: ServiceInfo): LegalDocument {
  return {
    icon: FileText,
    summary:
      'Playlode is free and for adults. Play fairly, and swap the XP you collect for rewards.',
    sections: [
      {
        heading: 'Your account',
        paragraphs: [
          `These terms are between you and ${info.sponsorName}. You must be 18 or older and use an e-mail address that is yours. Keep your password and codes to yourself: we never ask for them.`,
          `One phone can hold ${info.maxAccountsPerDevice} accounts. We may change a player or team name that is offensive or poses as someone else.`,
        ],
      },
      {
        heading: 'XP and tickets',
        paragraphs: [
          "XP and tickets are points inside Playlode. They aren't money or cryptocurrency, and can't be bought, sold or moved to another account. Playlode isn't a job, and we don't promise any income.",
          'Our server keeps your balance, and your wallet lists every change to it. If we correct a balance, the correction is listed there too.',
        ],
      },
      {
        heading: 'Rewards',
        paragraphs: [
          `A reward costs at least ${formatXp(info.earningRules.redemptionMinimumXp)}, and you can have one pending request at a time. The XP leaves your balance when you ask. Rewards and prices can change, but a request keeps the price you confirmed.`,
          "A person reviews and pays each request. If you cancel a pending request, or we reject one, you get all its XP back. Check the address, number or handle carefully: we can't get back a reward that was sent to the wrong one.",
        ],
      },
      {
        heading: 'Draws and arenas',
        paragraphs: [
          `No purchase is needed or possible. ${info.sponsorName} sponsors every draw and arena; Apple and Google don't. Weekly rewards must be claimed within ${info.earningRules.weeklyClaimDays} days.`,
        ],
      },
      {
        heading: 'Fair play',
        paragraphs: [
          "Don't use bots, scripts or extra accounts to collect XP, and don't refer yourself.",
          "If we suspend your account, we show you why. While suspended you can't earn, enter, join or redeem, but you can appeal, write to support and delete your account.",
        ],
      },
      {
        heading: 'Leaving',
        paragraphs: [
          "You can delete your account from your profile at any time. It can't be undone, and your XP and tickets are lost.",
        ],
      },
      {
        heading: 'Questions',
        paragraphs: [`Use Support in the app, or write to ${info.supportEmail}.`],
      },
    ],
  };
}
