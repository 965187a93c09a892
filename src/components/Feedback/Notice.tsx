import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { palette } from '../../theme/tokens';
import { Card } from '../Card/Card';
import { RowLayout } from '../Layout/RowLayout';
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
    <Card tone={tone} className="px-4 py-3">
      <RowLayout
        leading={<Icon size={21} color={isDanger ? palette.danger : palette.brandBright} />}
        trailing={action}
      >
        <Typography
          role={isDanger ? 'alert' : undefined}
          color={isDanger ? 'content' : 'contentMuted'}
        >
          {message}
        </Typography>
      </RowLayout>
    </Card>
  );
}
