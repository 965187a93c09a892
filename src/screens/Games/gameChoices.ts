import type { GameListing } from '../../store/api/generatedApi';
import { getRemainingXp } from '../../utils/dailyCap';

function hasRemainingXp(game: GameListing): boolean {
  return getRemainingXp(game) > 0;
}

function getLastPlayedMs({ lastPlayedAt }: GameListing): number {
  return lastPlayedAt === null ? 0 : Date.parse(lastPlayedAt);
}

/** The most recently played game that still pays today, or else the first game. */
export function chooseFeaturedGame(games: GameListing[]): GameListing | undefined {
  const payingGames = games
    .filter(hasRemainingXp)
    .sort((first, second) => getLastPlayedMs(second) - getLastPlayedMs(first));
  return payingGames[0] ?? games[0];
}

/** The game other than `playedGameId` that has the most XP left today. */
export function chooseNextGame(
  games: GameListing[],
  playedGameId: string,
): GameListing | undefined {
  return games
    .filter(game => game.id !== playedGameId && hasRemainingXp(game))
    .sort((first, second) => getRemainingXp(second) - getRemainingXp(first))[0];
}
