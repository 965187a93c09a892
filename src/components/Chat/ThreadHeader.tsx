import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';

import type { TicketState } from '../../store/api/generatedApi';
import { IconButton } from '../Button/IconButton';
import { ScreenHeader } from '../Layout/ScreenHeader';
import { Sheet } from '../Sheet/Sheet';
import { TicketStateBadge } from '../Support/TicketStateBadge';

interface ThreadHeaderProps {
  state: TicketState;
  /** Offered in a sheet, because a long thread scrolls it out of reach. */
  overview: ReactNode;
}

export function ThreadHeader({ state, overview }: ThreadHeaderProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ScreenHeader
        title="Ticket"
        trailing={
          <>
            <TicketStateBadge state={state} />
            <IconButton icon={Info} label="Ticket details" onPress={() => setIsSheetOpen(true)} />
          </>
        }
      />
      {isSheetOpen && (
        <Sheet title="About this ticket" onClose={() => setIsSheetOpen(false)}>
          {overview}
        </Sheet>
      )}
    </>
  );
}
