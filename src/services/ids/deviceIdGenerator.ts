import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from './IdGenerator';

export const deviceIdGenerator: IdGenerator = { generateId: randomUUID };
