import type { TaskKind } from '../store/api/generatedApi';
import { usePlayerNavigation } from './useNavigators';

/** Returns, for each kind of task, a function that opens the screen where it is done. */
export function useTaskNavigation(): Record<TaskKind, () => void> {
  const navigation = usePlayerNavigation();
  return {
    playMinutes: () => navigation.popTo('Tabs', { screen: 'Games' }),
    mineOnce: () => navigation.navigate('Mining'),
    enterDraw: () => navigation.popTo('Tabs', { screen: 'Prizes', params: { section: 'draws' } }),
    share: () => navigation.navigate('Refer'),
  };
}
