import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  type Connection,
  connectionSchema,
} from '../lib/connection/Connection';
import { version1ConnectionsSchema } from '../lib/connectionList/migrateConnections';
import type { DocumentFormat } from '../lib/storage/DocumentStore';

export interface ConnectionsState {
  items: Connection[];
}

export const CONNECTIONS_FORMAT: DocumentFormat<ConnectionsState> = {
  key: 'connections',
  version: 2,
  schema: v.object({ items: v.array(connectionSchema) }),
  migrations: { 1: v.object({ items: version1ConnectionsSchema }) },
};

const initialState: ConnectionsState = { items: [] };

export const connectionsSlice = createSlice({
  name: 'connections',
  initialState,
  reducers: {
    /** Adds each connection, or replaces the one with its id. */
    connectionsSaved(state, action: PayloadAction<Connection[]>) {
      const connections = [...current(state).items, ...action.payload];
      const byId = new Map(connections.map((item) => [item.id, item]));
      return { items: [...byId.values()] };
    },
    connectionUpdated(
      state,
      action: PayloadAction<{ id: string; changes: Partial<Connection> }>,
    ) {
      const connection = state.items.find(({ id }) => id === action.payload.id);
      if (connection) Object.assign(connection, action.payload.changes);
    },
    connectionRemoved(state, action: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== action.payload);
    },
  },
});

export const { connectionsSaved, connectionUpdated, connectionRemoved } =
  connectionsSlice.actions;
