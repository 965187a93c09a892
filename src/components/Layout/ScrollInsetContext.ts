import { createContext } from 'react';

/** The height of the home indicator's area if content scrolls under it; 0 above a footer or tabs. */
export const ScrollInsetContext = createContext(0);
