import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Scenario } from './Scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

async function loadFile(feature: string): Promise<Scenario[]> {
  const url = pathToFileURL(path.join(SCENARIO_DIRECTORY, `${feature}.ts`));
  const { scenarios } = (await import(url.href)) as { scenarios: Scenario[] };
  return scenarios;
}

/**
 * Loads the files of `features`, or all, and keeps the scenarios whose
 * `<screen>-<state>` contains one of `nameParts`.
 */
export async function loadScenarios(
  features = readdirSync(SCENARIO_DIRECTORY).map(
    (fileName) => path.parse(fileName).name,
  ),
  nameParts = [''],
): Promise<Scenario[]> {
  const scenarios = await Promise.all(features.map(loadFile));
  return scenarios
    .flat()
    .filter(({ screen, state }) =>
      nameParts.some((part) => `${screen}-${state}`.includes(part)),
    );
}
