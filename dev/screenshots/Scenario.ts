import type { Page } from 'playwright-core';
import type { AppSeed, ConnectionSeed } from '../AppSeed';
import type { DeviceName } from '../browser/devices';
import type { AdminClient } from '../server/AdminClient';
import type { RunningCluster } from '../server/startCluster';
import type { LinkProxy } from '../server/startLinkProxy';

/** Every scenario has freshly seeded servers of its own. */
export interface ScenarioEnvironment {
  /** The real sample server, on database 0. */
  server: AdminClient;
  /** The fake server behind the connection "JSON documents". */
  jsonServer: AdminClient;
  /** Lies between the app and `server`. */
  link: LinkProxy;
  /** The sample connections, with "Checkout cache" first. */
  connections: ConnectionSeed[];
  /** Three primaries with replicas and the sample keys, started on the first call. */
  getCluster: () => Promise<RunningCluster>;
  /** Runs `cleanUp` after the last capture, before those added earlier. */
  addCleanup: (cleanUp: () => unknown) => void;
}

export interface Scenario {
  /** `screen` and `state` are the first two parts of the file name, in kebab case. */
  screen: string;
  state: string;
  /** Defaults to all devices. */
  devices?: DeviceName[];
  /** Makes the sample connections sign in as an ACL user with these rules. */
  aclRules?: string;
  /** Console errors that contain this text do not fail the scenario. */
  expectedError?: string;
  /** Runs before the app starts. A returned seed overrides the sample seed field by field. */
  prepare?: (
    environment: ScenarioEnvironment,
  ) => AppSeed | void | Promise<AppSeed | void>;
  /** Drives the app from its first screen, and resolves once the state is visible. */
  run: (context: ScenarioEnvironment & { page: Page }) => Promise<unknown>;
}
