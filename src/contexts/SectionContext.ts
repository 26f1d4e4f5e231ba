import { createContext } from 'react';

/** True inside a section that is mounted while another one is shown. */
export const IsSectionHiddenContext = createContext(false);
