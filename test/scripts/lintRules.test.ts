import { spawnSync } from 'node:child_process';
import path from 'node:path';

const ESLINT_PATH = path.resolve(__dirname, '../../node_modules/.bin/eslint');
const ORDER_RULE = 'boltlings/worklet-declaration-order';

const CASES = [
  { code: '[2, 1].toSorted();', ruleIds: ['no-restricted-properties'] },
  { code: 'new Intl.PluralRules();', ruleIds: ['no-restricted-properties'] },
  { code: 'crypto.randomUUID();', ruleIds: ['no-restricted-properties'] },
  { code: 'new Set().values().map(String);', ruleIds: ['no-restricted-syntax'] },
  { code: "void ((x = Math.PI) => { 'worklet'; });", ruleIds: ['no-restricted-syntax'] },
  { code: "void (({ x = Math.PI }) => { 'worklet'; });", ruleIds: ['no-restricted-syntax'] },
  { code: "void ((x = -1) => { 'worklet'; });", ruleIds: [] },
  { code: "void (() => { 'worklet'; return x; }); const x = 1;", ruleIds: [ORDER_RULE] },
  { code: 'gesture.onEnd(() => x); const x = 1;', ruleIds: [ORDER_RULE] },
  { code: "drawFrame(); function drawFrame() { 'worklet'; }", ruleIds: [ORDER_RULE] },
  { code: 'void (() => x); const x = 1;', ruleIds: [] },
];

let messages: { line: number; ruleId: string }[];

// ESLint takes seconds to start, so one run lints all cases, each as a block on its own line.
beforeAll(() => {
  const { stdout } = spawnSync(
    ESLINT_PATH,
    ['--stdin', '--stdin-filename', 'src/app/example.ts', '--format', 'json', '--quiet'],
    { input: CASES.map(({ code }) => `{ ${code} }`).join('\n'), encoding: 'utf8' },
  );
  [{ messages }] = JSON.parse(stdout);
});

test.each(CASES)('reports $ruleIds for $code', (testCase) => {
  const lineMessages = messages.filter(({ line }) => line === CASES.indexOf(testCase) + 1);

  expect(lineMessages.map(({ ruleId }) => ruleId)).toEqual(testCase.ruleIds);
});
