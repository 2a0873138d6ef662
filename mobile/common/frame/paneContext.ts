import { createContext } from 'react';

/** True inside a pane of a SplitView, whose Screen already keeps clear of the system's bars. */
export const InsidePane = createContext(false);
