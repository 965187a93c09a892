import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import Share2 from 'lucide-react-native/icons/share-2';
import Ticket from 'lucide-react-native/icons/ticket';

import type { TaskKind } from '../../store/api/generatedApi';
import { IconTile } from './IconTile';

const KIND_ICONS: Record<TaskKind, LucideIcon> = {
  playMinutes: Gamepad2,
  mineOnce: Pickaxe,
  enterDraw: Ticket,
  share: Share2,
};

interface TaskIconProps {
  kind: TaskKind;
  isClaimed: boolean;
}

export function TaskIcon({ kind, isClaimed }: TaskIconProps) {
  return isClaimed ? (
    <IconTile icon={Check} color="success" />
  ) : (
    <IconTile icon={KIND_ICONS[kind]} />
  );
}
