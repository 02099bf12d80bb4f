import { searchHint } from '@/simulation/diagnosis/searchHint';

/**
 * Replaces the next search by one that takes one step in each chunk until `isFinished` is set. The
 * test file must mock `searchHint`.
 */
export function stubSlowSearch() {
  const search = { stepCount: 0, isFinished: false };
  jest.mocked(searchHint).mockImplementationOnce(function* () {
    while (!search.isFinished) {
      search.stepCount += 1;
      jest.spyOn(performance, 'now').mockReturnValueOnce(Infinity);
      yield;
    }
    return null;
  });
  return search;
}
