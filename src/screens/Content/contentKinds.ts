import type { ArtworkName } from '../../assets/images';
import type { GradientName } from '../../theme/tokens';
import type { ContentListName } from '../../types/operatorStack';

export interface ContentKind {
  title: string;
  noun: string;
  description: string;
  artwork: ArtworkName;
  gradient: GradientName;
  listRoute: ContentListName;
}

export const CONTENT_KINDS = {
  game: {
    title: 'Games',
    noun: 'game',
    description: 'Rates and daily caps',
    artwork: 'crystal',
    gradient: 'violet',
    listRoute: 'GameList',
  },
  task: {
    title: 'Tasks',
    noun: 'task',
    description: 'Goals for each day',
    artwork: 'flame',
    gradient: 'teal',
    listRoute: 'TaskList',
  },
  drop: {
    title: 'Drops',
    noun: 'drop',
    description: 'Rewards to grab',
    artwork: 'parachute',
    gradient: 'blue',
    listRoute: 'DropList',
  },
  draw: {
    title: 'Draws',
    noun: 'draw',
    description: 'Prizes for tickets',
    artwork: 'gift',
    gradient: 'prize',
    listRoute: 'DrawList',
  },
  arena: {
    title: 'Arenas',
    noun: 'arena',
    description: 'Weekly team contests',
    artwork: 'trophy',
    gradient: 'pink',
    listRoute: 'ArenaList',
  },
  catalogueItem: {
    title: 'Catalogue',
    noun: 'reward',
    description: 'What XP buys',
    artwork: 'xp',
    gradient: 'orange',
    listRoute: 'CatalogueList',
  },
} satisfies Record<string, ContentKind>;
