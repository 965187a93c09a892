import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { ServiceInfo } from '../../store/api/generatedApi';
import type { LegalDocument } from './LegalDocument';

/** Describes the server's tables and its erasure job, so it changes when they do. */
export function buildPrivacyNotice(info: ServiceInfo, apiUrl: string): LegalDocument {
  return {
    icon: ShieldCheck,
    summary:
      'We keep what we need to run your account and pay your rewards. No ads and no trackers.',
    sections: [
      {
        heading: 'What you give us',
        paragraphs: [
          "Your e-mail, display name and avatar, and the date you accepted the terms. Your password is stored only in a scrambled form that can't be read back.",
          'The e-mail, phone number or payment handle you enter for a reward, so that we can send it. Its gift code or payment reference is stored encrypted.',
          'Your support messages, the names you report, and the name of any team you create.',
        ],
      },
      {
        heading: 'What we record',
        paragraphs: [
          'Every change to your XP and tickets, and what caused it: game times and scores, tasks, mining runs, your streak, drops, draw entries, teams, weekly scores and who invited whom. We also keep your inbox, your reward goal, and the reason for any suspension or rejected request.',
          'An identifier for each phone you sign in on, to limit accounts per phone and to spot fraud. E-mailed codes and failed tries are kept in scrambled form for about a day. Your network address is used to slow down repeated tries.',
          "We don't ask for your location, contacts, photos or advertising ID.",
        ],
      },
      {
        heading: 'Who sees it',
        paragraphs: [
          'Other players see your display name, avatar, team, weekly score and draw wins. A friend who invited you also sees when you joined, your progress to the bonus and the XP you have brought them.',
          "Our staff see what they need to pay rewards, answer you and keep play fair. To send a reward, they give its destination to the company that delivers it. A game or cover picture on another company's site shows that site your network address, never your account.",
        ],
      },
      {
        heading: 'On your phone',
        paragraphs: [
          "Your sign-in is kept in the phone's secure storage. The app also saves your last balances and lists for offline use, your notification choices, best scores, and game sessions waiting to be sent. Everything it sends to us is encrypted on the way.",
        ],
      },
      {
        heading: 'Deleting your data',
        paragraphs: [
          `Delete your account from your profile, or without the app at ${apiUrl}/delete-account. Your name leaves every public list at once.`,
          `After ${info.erasureDelayDays} days we erase your e-mail, name, password, phone identifiers, reward destinations and codes, support tickets, inbox and our staff's reasons. The record of XP, play and rewards stays, with no name or address attached.`,
        ],
      },
      {
        heading: 'Questions',
        paragraphs: [
          `${info.sponsorName} is responsible for this data. To ask about it, write to ${info.supportEmail}.`,
        ],
      },
    ],
  };
}
