import type { IdGenerator } from '@/services/ids/IdGenerator';

const LAST_GROUP_LENGTH = 12;

// Shared by all generators, so ids stay unique across a simulated restart.
let idCount = 0;

export function generateTestId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(LAST_GROUP_LENGTH, '0')}`;
}

export function createFakeIdGenerator(): IdGenerator {
  return { generateId: generateTestId };
}
