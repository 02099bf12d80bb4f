// Usage: npm run screenshots -- [filter...] [--size phone,landscape,tv,...] [--locale es]
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { getLaunchOptions, VIEWPORTS, type ViewportName } from '../../e2e/support/browser';
import { captureScenario } from './captureScenario';
import { ensurePreviewServer } from './ensurePreviewServer';
import type { Scenario } from './Scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const CONTACT_SHEET_PREFIX = 'sheet';

/** Returns every scenario, with its name prefixed by the name of its file. */
async function loadScenarios(): Promise<Scenario[]> {
  const scenarios: Scenario[] = [];
  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    const fileUrl = pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName));
    const { SCENARIOS }: { SCENARIOS: Scenario[] } = await import(fileUrl.href);
    const prefix = path.parse(fileName).name;
    scenarios.push(...SCENARIOS.map((entry) => ({ ...entry, name: `${prefix}-${entry.name}` })));
  }
  return scenarios;
}

function isViewportName(name: string): name is ViewportName {
  return Object.hasOwn(VIEWPORTS, name);
}

function localizeScenario(scenario: Scenario, locale: string): Scenario {
  return { ...scenario, name: `${scenario.name}-${locale}`, query: { ...scenario.query, locale } };
}

/** Contact sheets of the part catalog are drawn in Node, without the preview. */
function writeContactSheets(filter: string) {
  const scriptPath = require.resolve('../art/contactSheets');
  execFileSync(process.execPath, ['--import', 'tsx', scriptPath, filter], { stdio: 'inherit' });
}

async function captureScenarios(scenarios: Scenario[], viewportNames: ViewportName[]) {
  await ensurePreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  for (const scenario of scenarios) {
    for (const errorMessage of await captureScenario(browser, scenario, viewportNames)) {
      console.error(`${scenario.name}: ${errorMessage}`);
      process.exitCode = 1;
    }
  }
  await browser.close();
}

async function main() {
  const { values, positionals: filters } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string', default: Object.keys(VIEWPORTS).join() },
      locale: { type: 'string' },
    },
  });
  const viewportNames = values.size.split(',');
  if (!viewportNames.every(isViewportName)) {
    throw new RangeError(`--size "${values.size}" is not among ${Object.keys(VIEWPORTS).join()}`);
  }
  const scenarios = (await loadScenarios())
    .filter(({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)))
    .map((scenario) => (values.locale ? localizeScenario(scenario, values.locale) : scenario));
  const sheetFilters =
    filters.length === 0
      ? [CONTACT_SHEET_PREFIX]
      : filters.filter((filter) => filter.startsWith(CONTACT_SHEET_PREFIX));
  if (scenarios.length === 0 && sheetFilters.length === 0) {
    throw new RangeError(`No scenario name contains "${filters.join('" or "')}"`);
  }

  sheetFilters.forEach(writeContactSheets);
  if (scenarios.length > 0) {
    await captureScenarios(scenarios, viewportNames);
  }
}

void main();
