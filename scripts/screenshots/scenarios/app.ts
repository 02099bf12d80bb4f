import type { Scenario } from '../Scenario';

export const SCENARIOS: Scenario[] = [
  { name: 'load-failure', query: { storage: 'unreadable' } },
  { name: 'update-required', query: { storage: 'newer' } },
];
