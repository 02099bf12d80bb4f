import { act, renderHook } from '@testing-library/react-native';

import { useTask } from '@/hooks/useTask';
import type { Task } from '@/simulation/task';

const UNIT_COUNT = 100;

/** Each unit of the task's work takes 1 ms on the clock that `useTask` reads. */
function createCountingTask() {
  const counter = { completedUnitCount: 0 };
  jest.spyOn(performance, 'now').mockImplementation(() => counter.completedUnitCount);
  function* createTask(): Task<string> {
    while (counter.completedUnitCount < UNIT_COUNT) {
      counter.completedUnitCount += 1;
      yield;
    }
    return 'result';
  }
  return { counter, createTask, onComplete: jest.fn() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('passes the result to onComplete once', () => {
  const { createTask, onComplete } = createCountingTask();
  renderHook(() => useTask(createTask, onComplete));

  jest.runAllTimers();

  expect(onComplete.mock.calls).toEqual([['result']]);
});

test('returns to the event loop after 10 ms of work', () => {
  const { counter, createTask, onComplete } = createCountingTask();
  renderHook(() => useTask(createTask, onComplete));

  jest.runOnlyPendingTimers();

  expect(counter.completedUnitCount).toBe(10);
});

test('does no more work after unmounting', () => {
  const { counter, createTask, onComplete } = createCountingTask();
  const { unmount } = renderHook(() => useTask(createTask, onComplete));
  jest.runOnlyPendingTimers();

  unmount();
  jest.runAllTimers();

  expect(counter.completedUnitCount).toBe(10);
});

test('cancels the task when createTask becomes null', () => {
  const { createTask, onComplete } = createCountingTask();
  const { rerender } = renderHook(
    (isEnabled: boolean) => useTask(isEnabled ? createTask : null, onComplete),
    { initialProps: true },
  );
  jest.runOnlyPendingTimers();

  rerender(false);
  jest.runAllTimers();

  expect(onComplete).not.toHaveBeenCalled();
});

test("throws the task's error during rendering, for an error boundary to catch", () => {
  function* createFailingTask(): Task<void> {
    yield;
    throw new Error('task failed');
  }
  const onComplete = jest.fn();
  renderHook(() => useTask(createFailingTask, onComplete));

  expect(() => act(() => jest.runAllTimers())).toThrow('task failed');
});
