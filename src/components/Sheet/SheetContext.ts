import { createContext } from 'react';

/** True inside a Sheet, where text inputs must report their focus for it to avoid the keyboard. */
export const SheetContext = createContext(false);
