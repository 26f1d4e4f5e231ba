import { parseArgs } from 'node:util';
import { type DeviceName, DEVICES } from '../browser/devices';
import { launchBrowser } from '../browser/launchBrowser';
import { buildPreview } from '../preview/buildPreview';
import {
  type CaptureOptions,
  captureScenario,
  THEMES,
} from './captureScenario';
import { loadScenarios } from './loadScenarios';
import type { Scenario } from './Scenario';
import { writeContactSheets } from './writeContactSheets';

const DEFAULT_DEVICES = 'phone,tablet,small';

const { values: flags } = parseArgs({
  options: {
    only: { type: 'string' },
    match: { type: 'string' },
    device: { type: 'string', default: DEFAULT_DEVICES },
    theme: { type: 'string' },
    scale: { type: 'string', default: '1' },
    sheet: { type: 'boolean' },
  },
});

/** Parses a comma-separated subset of `choices`, which defaults to all of them. */
function parseChoices<Choice extends string>(
  list: string | undefined,
  choices: readonly Choice[],
): Choice[] {
  if (list === undefined) return [...choices];
  return list.split(',').map((name) => {
    const choice = choices.find((candidate) => candidate === name);
    if (!choice) throw new Error(`${name} is not one of ${choices.join(', ')}`);
    return choice;
  });
}

async function captureDevice(
  device: DeviceName,
  scenarios: Scenario[],
  options: CaptureOptions,
): Promise<void> {
  const imagePaths: string[] = [];
  for (const scenario of scenarios) {
    if (scenario.devices && !scenario.devices.includes(device)) continue;
    const result = await captureScenario(scenario, device, options);
    const status = result.problems.length === 0 ? 'ok  ' : 'FAIL';
    console.log(`${status} ${scenario.screen}-${scenario.state}-${device}`);
    for (const problem of result.problems) {
      console.error(problem.replace(/^/gm, '     '));
      process.exitCode = 1;
    }
    imagePaths.push(...result.imagePaths);
  }
  if (!flags.sheet) return;
  const sheetPaths = await writeContactSheets(
    options.browser,
    flags.only ?? 'all',
    device,
    imagePaths,
  );
  for (const sheetPath of sheetPaths) console.log(sheetPath);
}

async function main(): Promise<void> {
  const devices = parseChoices(
    flags.device,
    Object.keys(DEVICES) as DeviceName[],
  );
  const themes = parseChoices(flags.theme, THEMES);
  const scenarios = await loadScenarios(
    flags.only?.split(','),
    flags.match?.split(','),
  );
  if (scenarios.length === 0) throw new Error('No scenario matches --match.');

  const build = await buildPreview();
  try {
    const browser = await launchBrowser();
    const options = { browser, build, themes, scale: Number(flags.scale) };
    for (const device of devices) {
      await captureDevice(device, scenarios, options);
    }
    await browser.close();
  } finally {
    await build.remove();
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
