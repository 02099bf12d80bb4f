import type { CloudFailure, CloudFailureReason, CloudResult } from '@/services/api/CloudApi';

export const EMPTY_SUCCESS: CloudResult = { status: 'ok', value: undefined };

export function createSuccess<Value>(value: Value): CloudResult<Value> {
  return { status: 'ok', value };
}

export function createFailure(reason: CloudFailureReason): CloudFailure {
  return { status: 'failed', reason };
}

/** Returns the value of a request that the test expects to succeed. */
export async function unwrapResult<Value>(request: Promise<CloudResult<Value>>): Promise<Value> {
  const result = await request;
  if (result.status === 'failed') {
    throw new Error(`request failed with reason "${result.reason}"`);
  }
  return result.value;
}
