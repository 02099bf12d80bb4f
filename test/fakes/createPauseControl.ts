/** Lets a test delay the operations of a fake. */
export function createPauseControl() {
  let resumption = Promise.resolve();

  return {
    waitUntilResumed: () => resumption,
    /** Returns the function that ends the pause. */
    startPause(): () => void {
      let endPause = () => {};
      resumption = new Promise((resolve) => {
        endPause = resolve;
      });
      return endPause;
    },
  };
}
