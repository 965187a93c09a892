import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card/Card';
import { Decoration } from '../../../components/Layout/Decoration';
import { ListRow } from '../../../components/List/ListRow';
import { palette } from '../../../theme/tokens';

export interface ContentSummary {
  leading: ReactNode;
  title: string;
  subtitle: string;
}

interface ContentRowProps {
  summary: ContentSummary;
  onPress(): void;
  /** Badges and a caption, below the summary. */
  children: ReactNode;
}

export function ContentRow({ summary, onPress, children }: ContentRowProps) {
  return (
    <Card className="gap-1 px-3.5 py-1.5" onPress={onPress}>
      <ListRow
        {...summary}
        trailing={
          <Decoration>
            <Ellipsis size={20} color={palette.contentMuted} />
          </Decoration>
        }
      />
      {children && (
        <View className="flex-row flex-wrap items-center gap-1.5 pb-1.5">{children}</View>
      )}
    </Card>
  );
}
