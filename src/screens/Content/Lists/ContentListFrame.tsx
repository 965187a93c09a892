import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button/Button';
import { ScreenFrame } from '../../../components/Layout/ScreenFrame';
import { ScreenHeader } from '../../../components/Layout/ScreenHeader';
import type { QueryState } from '../../../store/api/queryState';
import type { ContentKind } from '../contentKinds';

interface ContentListFrameProps {
  kind: ContentKind;
  query: QueryState<unknown>;
  onCreate(): void;
  children: ReactNode;
}

export function ContentListFrame({ kind, query, onCreate, children }: ContentListFrameProps) {
  return (
    <ScreenFrame
      query={query}
      header={<ScreenHeader title={kind.title} />}
      footer={<Button label={`New ${kind.noun}`} icon={Plus} onPress={onCreate} />}
    >
      {children}
    </ScreenFrame>
  );
}
