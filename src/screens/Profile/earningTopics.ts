import type { ArtworkName } from '../../assets/images';
import type { EarningRules, GameListing } from '../../store/api/generatedApi';
import { formatCount, formatXp } from '../../utils/formatNumbers';
import { formatDuration } from '../../utils/formatTimes';

interface TopicFact {
  label: string;
  value: string;
}

export interface EarningTopic {
  title: string;
  artwork: ArtworkName;
  summary: string;
  facts: TopicFact[];
}

/** Rewards never rise with the rank number, so ranks with the same reward are adjacent. */
function listRankRewards(rewardsXp: number[]): TopicFact[] {
  return [...new Set(rewardsXp)].map(rewardXp => {
    const firstRank = rewardsXp.indexOf(rewardXp) + 1;
    const lastRank = rewardsXp.lastIndexOf(rewardXp) + 1;
    return {
      label: firstRank === lastRank ? `Rank ${firstRank}` : `Ranks ${firstRank} to ${lastRank}`,
      value: formatXp(rewardXp),
    };
  });
}

export function listEarningTopics(rules: EarningRules, games: GameListing[]): EarningTopic[] {
  return [
    {
      title: 'Daily streak',
      artwork: 'flame',
      summary: 'Open Playlode each day. Days change at midnight UTC, and missing one starts over.',
      facts: [
        { label: 'Day 1', value: formatXp(rules.streakStepXp) },
        { label: 'Each day after', value: `${formatXp(rules.streakStepXp)} more` },
        { label: 'Up to', value: `${formatXp(rules.streakMaxXp)} a day` },
      ],
    },
    {
      title: 'Mining',
      artwork: 'crystal',
      summary: 'A timer that keeps going with the app closed. It involves no cryptocurrency.',
      facts: [
        { label: 'Rate', value: `${formatXp(rules.miningRatePerHour)} an hour` },
        {
          label: `A run of ${formatDuration(rules.miningDurationSeconds)}`,
          value: formatXp(rules.miningRunXp),
        },
      ],
    },
    {
      title: 'Games',
      artwork: 'logo',
      summary: 'Time played earns XP, whatever you score, until a game reaches its daily cap.',
      facts: [
        ...games.map(game => ({
          label: game.title,
          value: `${formatXp(game.xpPerMinute)}/min, cap ${game.dailyXpCap}`,
        })),
        { label: 'A session pays from', value: formatDuration(rules.gameMinSeconds) },
        { label: 'A session counts up to', value: formatDuration(rules.gameMaxSeconds) },
      ],
    },
    {
      title: 'Daily tasks',
      artwork: 'xp',
      summary: 'Each task shows the XP and tickets it pays. Finish it, then claim.',
      facts: [{ label: 'Extra time to claim', value: formatCount(rules.taskGraceDays, 'day') }],
    },
    {
      title: 'Live drops',
      artwork: 'parachute',
      summary: 'Grab each drop once while it lasts. It shows its prize and how many are left.',
      facts: [],
    },
    {
      title: 'Lucky draws',
      artwork: 'ticket',
      summary: 'Tickets buy numbered entries with equal chances, and you can check every result.',
      facts: [],
    },
    {
      title: 'Weekly rewards',
      artwork: 'trophy',
      summary: 'XP from games, tasks, mining, your streak and drops sets your rank for the week.',
      facts: [
        ...listRankRewards(rules.weeklyRankRewardsXp),
        { label: "An arena's top team", value: `${formatXp(rules.weeklyTeamRewardXp)} each` },
        { label: 'Time to claim', value: formatCount(rules.weeklyClaimDays, 'day') },
      ],
    },
    {
      title: 'Friends',
      artwork: 'gift',
      summary: 'A friend enters your code when they sign up. What you get costs them nothing.',
      facts: [
        {
          label: `Their first ${formatXp(rules.referralThresholdXp)}`,
          value: `${formatXp(rules.referralBonusXp)} each`,
        },
        {
          label: 'Then your share of their game, task and mining XP',
          value: `${rules.referralPerkPercent}%`,
        },
      ],
    },
  ];
}
