import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { palette } from '../../theme/tokens';
import { Card } from '../Card/Card';
import { Typography } from '../Text/Typography';

interface NoticeProps {
  message: string;
  tone?: 'plain' | 'inset' | 'danger';
  icon?: LucideIcon;
  action?: ReactNode;
}

export function Notice({ message, tone = 'plain', icon, action }: NoticeProps) {
  const isDanger = tone === 'danger';
  const Icon = icon ?? (isDanger ? CircleAlert : Info);
  useAnnouncement(isDanger ? message : undefined);
  return (
    <Card tone={tone} className="flex-row items-center gap-3 px-4 py-3">
      <View>
        <Icon size={21} color={isDanger ? palette.danger : palette.brandBright} />
      </View>
      <Typography
        role={isDanger ? 'alert' : undefined}
        color={isDanger ? 'content' : 'contentMuted'}
        className="flex-1"
      >
        {message}
      </Typography>
      {action}
    </Card>
  );
}
