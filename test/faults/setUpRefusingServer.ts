import {
  canHoldLoading,
  listRefusalConfig,
  type Recover,
  type Refusal,
  startRefusal,
} from '../../dev/server/refusals';
import { setUpServer } from '../support/setUpServer';

/** Returns the test cases, each led by a refusal, that the server under test can produce. */
export function filterRefusalCases<
  Case extends readonly [Refusal, ...unknown[]],
>(cases: readonly Case[]): Case[] {
  return cases.filter(([refusal]) => refusal !== 'LOADING' || canHoldLoading());
}

/** A real server that can be put into each state in which it refuses commands, with its sockets kept open. */
export function setUpRefusingServer() {
  let recover: Recover | undefined;

  async function stopRefusing(): Promise<void> {
    await recover?.();
    recover = undefined;
  }

  const server = setUpServer({
    config: listRefusalConfig(),
  });
  afterEach(async () => {
    await stopRefusing();
    server.close();
  });

  return {
    server,
    stopRefusing,
    async startRefusing(refusal: Refusal): Promise<void> {
      recover = await startRefusal(server, refusal);
    },
  };
}
