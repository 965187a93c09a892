import Bell from 'lucide-react-native/icons/bell';

import type { PushMessage } from '../../services/notificationCenter';
import { getKindEntry } from '../../store/notifications/messageKinds';
import { IconTile } from '../Media/IconTile';
import { KIND_ICONS } from './kindIcons';

interface MessageIconProps {
  message: PushMessage;
}

export function MessageIcon({ message }: MessageIconProps) {
  return <IconTile icon={Bell} {...getKindEntry(KIND_ICONS, message)} />;
}
