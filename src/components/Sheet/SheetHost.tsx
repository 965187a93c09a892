import { PortalProvider } from '@gorhom/portal';
import { createContext, type PropsWithChildren, useCallback, useState } from 'react';
import { View } from 'react-native';

import type { Unsubscribe } from '../../services/types';

/** Provides a function that counts a sheet as open until it unsubscribes. */
export const SheetHostContext = createContext<(() => Unsubscribe) | null>(null);

/** Draws the open sheets above its children, which it hides from screen readers meanwhile. */
export function SheetHost({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <SheetHostContext value={registerSheet}>
      <PortalProvider>
        {/* Without collapsable={false}, a change of aria-hidden would reparent the native stack. */}
        <View aria-hidden={openSheetCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </SheetHostContext>
  );
}
