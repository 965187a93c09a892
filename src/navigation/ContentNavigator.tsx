import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ContentScreen } from '../screens/Content/ContentScreen';
import type { ContentStackParams } from '../screens/Content/contentStack';
import { ArenaFormScreen } from '../screens/Content/Forms/ArenaFormScreen';
import { CatalogueFormScreen } from '../screens/Content/Forms/CatalogueFormScreen';
import { DrawFormScreen } from '../screens/Content/Forms/DrawFormScreen';
import { DropFormScreen } from '../screens/Content/Forms/DropFormScreen';
import { GameFormScreen } from '../screens/Content/Forms/GameFormScreen';
import { TaskFormScreen } from '../screens/Content/Forms/TaskFormScreen';
import { ArenaListScreen } from '../screens/Content/Lists/ArenaListScreen';
import { CatalogueListScreen } from '../screens/Content/Lists/CatalogueListScreen';
import { DrawListScreen } from '../screens/Content/Lists/DrawListScreen';
import { DropListScreen } from '../screens/Content/Lists/DropListScreen';
import { GameListScreen } from '../screens/Content/Lists/GameListScreen';
import { TaskListScreen } from '../screens/Content/Lists/TaskListScreen';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<ContentStackParams>();

export function ContentNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="ContentMenu" component={ContentScreen} />
      <Stack.Screen name="GameList" component={GameListScreen} />
      <Stack.Screen name="GameForm" component={GameFormScreen} />
      <Stack.Screen name="TaskList" component={TaskListScreen} />
      <Stack.Screen name="TaskForm" component={TaskFormScreen} />
      <Stack.Screen name="DropList" component={DropListScreen} />
      <Stack.Screen name="DropForm" component={DropFormScreen} />
      <Stack.Screen name="DrawList" component={DrawListScreen} />
      <Stack.Screen name="DrawForm" component={DrawFormScreen} />
      <Stack.Screen name="ArenaList" component={ArenaListScreen} />
      <Stack.Screen name="ArenaForm" component={ArenaFormScreen} />
      <Stack.Screen name="CatalogueList" component={CatalogueListScreen} />
      <Stack.Screen name="CatalogueForm" component={CatalogueFormScreen} />
    </Stack.Navigator>
  );
}
