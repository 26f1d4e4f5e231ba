import { createContext, type ReactNode } from 'react';

export type CloseSheet<Result> = (result?: Result) => void;

/** Resolves with the argument of `close`, or with undefined if the sheet is dismissed. */
export type ShowSheet = <Result = void>(
  renderContent: (close: CloseSheet<Result>) => ReactNode,
) => Promise<Result | undefined>;

export const SheetContext = createContext<ShowSheet | undefined>(undefined);
