import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Swords from 'lucide-react-native/icons/swords';
import Ticket from 'lucide-react-native/icons/ticket';
import UserCheck from 'lucide-react-native/icons/user-check';

import type { ServiceInfo } from '../../store/api/generatedApi';

interface RuleSection {
  title: string;
  icon: LucideIcon;
  paragraphs: string[];
}

export function buildOfficialRules({ sponsorName, supportEmail }: ServiceInfo): RuleSection[] {
  return [
    {
      title: 'How a winner is picked',
      icon: ShieldCheck,
      paragraphs: [
        'Before anyone enters a draw, we seal a random secret code and publish its fingerprint. Every entry gets the next number, starting at 1.',
        'When the draw closes, the code and the number of entries decide the winning number. If its owner can no longer win, the code picks another. If nobody can win, there is no winner.',
        'We then reveal the code, and your phone repeats the draw. That proves the code was never changed. You still rely on us to keep it secret and to count the entries honestly.',
      ],
    },
    {
      title: 'Entering a draw',
      icon: Ticket,
      paragraphs: [
        "Entries cost tickets, which you earn for free and can't buy. Each draw shows its prize, cost, entry limit and closing time. The prize, cost and closing time are fixed from the first entry.",
        "Your chance is your entries divided by all entries, so it changes until the draw closes. An entry can't be taken back.",
        "The prize goes straight to the winner's wallet, and their display name is shown to all players. We can cancel a draw only before it closes, and then every ticket is returned.",
      ],
    },
    {
      title: 'Arenas and the leaderboard',
      icon: Swords,
      paragraphs: [
        "A week starts on Monday at 00:00 UTC. Your score is the XP you earn from games, tasks, mining, streaks and drops. A team's score is the sum of its members' scores.",
        "You can join one team in each arena, and it's final for the week. The leaderboard shows what each top rank wins, and each arena shows what its top team wins.",
        'A tie goes to the player who reached the score first, or to the older team. A score of 0 wins nothing. Claim a weekly reward before the date shown with it.',
      ],
    },
    {
      title: 'Who can take part',
      icon: UserCheck,
      paragraphs: [
        "Players aged 18 or over with an active account, except where the law doesn't allow it. Staff, suspended accounts and accounts that are being deleted can't take part or win.",
      ],
    },
    {
      title: 'Sponsor',
      icon: Building,
      paragraphs: [
        `${sponsorName} sponsors and runs every draw and arena. Send questions to ${supportEmail}.`,
        "Apple and Google are not sponsors, and aren't involved in any way.",
      ],
    },
  ];
}
