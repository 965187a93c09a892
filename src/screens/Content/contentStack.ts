import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {
  GameRecord,
  Reward,
  ScheduledArena,
  ScheduledDraw,
  ScheduledDrop,
  ScheduledTask,
} from '../../store/api/generatedApi';

export type ContentFormMode = 'create' | 'edit' | 'editSeries';

/** Creating from a `record` duplicates it. */
export type ContentFormParams<Content> =
  { mode: 'create'; record?: Content } | { mode: 'edit'; record: Content };

export type ScheduledFormParams<Content> =
  ContentFormParams<Content> | { mode: 'editSeries'; record: Content; seriesId: string };

export type ContentStackParams = {
  ContentMenu: undefined;
  GameList: undefined;
  GameForm: ContentFormParams<GameRecord>;
  TaskList: undefined;
  TaskForm: ScheduledFormParams<ScheduledTask>;
  DropList: undefined;
  DropForm: ScheduledFormParams<ScheduledDrop>;
  DrawList: undefined;
  DrawForm: ScheduledFormParams<ScheduledDraw>;
  ArenaList: undefined;
  ArenaForm: ScheduledFormParams<ScheduledArena>;
  CatalogueList: undefined;
  CatalogueForm: ContentFormParams<Reward>;
};

export type ContentScreenProps<Name extends keyof ContentStackParams> = NativeStackScreenProps<
  ContentStackParams,
  Name
>;

export const useContentNavigation = useNavigation<NativeStackNavigationProp<ContentStackParams>>;
