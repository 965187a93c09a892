import { type ReactNode, useState } from 'react';

import type { RedemptionQueueItem } from '../../store/api/generatedApi';
import { ReferenceSheet } from './ReferenceSheet';
import { RejectionSheet } from './RejectionSheet';
import { TakeoverSheet } from './TakeoverSheet';

const SHEETS = { rejection: RejectionSheet, reference: ReferenceSheet, takeover: TakeoverSheet };

type SheetName = keyof typeof SHEETS;

export type OpenSheet = (sheetName: SheetName, redemption: RedemptionQueueItem) => void;

interface SheetSelection {
  sheetName: SheetName;
  redemption: RedemptionQueueItem;
}

/**
 * A sheet keeps the redemption as it was when opened. If another operator changes it meanwhile, the
 * sheet stays open and shows the server's refusal.
 */
export function useActionSheet(): { openSheet: OpenSheet; sheet: ReactNode } {
  const [selection, setSelection] = useState<SheetSelection | null>(null);

  function renderSheet({ sheetName, redemption }: SheetSelection) {
    const SelectedSheet = SHEETS[sheetName];
    return <SelectedSheet redemption={redemption} onClose={() => setSelection(null)} />;
  }

  return {
    openSheet: (sheetName, redemption) => setSelection({ sheetName, redemption }),
    sheet: selection && renderSheet(selection),
  };
}
