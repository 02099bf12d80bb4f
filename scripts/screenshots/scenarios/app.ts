import type { Scenario } from '../Scenario';

export const SCENARIOS: Scenario[] = [{ name: 'load-failure', query: { storage: 'unreadable' } }];
