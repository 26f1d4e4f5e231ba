import { createContext, useContext } from 'react';
import { type ErrorCode, toErrorInfo } from '../lib/errors';

/** The code of the errors that the screen's banner explains. Sheets cover the banner, and lie outside this context. */
export const BannerErrorContext = createContext<ErrorCode | undefined>(
  undefined,
);

/** `error` is an ErrorInfo or anything thrown. */
export function useIsExplainedByBanner(error: unknown): boolean {
  return useContext(BannerErrorContext) === toErrorInfo(error).code;
}
