import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { DocumentFormat } from '../lib/storage/DocumentStore';

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const settingsSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  cliHistorySize: countSchema,
  feedCap: countSchema,
  scanPageSize: countSchema,
  /** Asks before each write to a connection in the production group. */
  readOnlyConfirm: v.boolean(),
  isAppLockEnabled: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  cliHistorySize: 500,
  feedCap: 1000,
  scanPageSize: 200,
  readOnlyConfirm: true,
  isAppLockEnabled: false,
};

export const SETTINGS_FORMAT: DocumentFormat<Settings> = {
  key: 'settings',
  version: 1,
  schema: settingsSchema,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
