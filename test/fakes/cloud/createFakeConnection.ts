import type { CloudApi, CloudFailureReason, CloudResult } from '@/services/api/CloudApi';

import { createPauseControl } from '../createPauseControl';
import { createFailure } from './cloudResults';

export type CloudMethod = Exclude<keyof CloudApi, 'getPageUrl'>;

/**
 * A failure reason fails a request without applying it: `network` is an offline device, and
 * `unauthorized` a 401. `lostResponse` applies the request and then reports `timeout`.
 */
export type CloudFault = CloudFailureReason | 'lostResponse';

export type ConnectionControls = {
  /** The method of every request so far, failed ones included. */
  requests: CloudMethod[];
  /** Applies `fault` to every later request, or only to those of `method`. `null` ends that. */
  setFault(fault: CloudFault | null, method?: CloudMethod): void;
  /** Applies later requests at once, and delays their responses until the result is called. */
  pauseResponses(): () => void;
};

/** The network between one device and the fake backend. */
export function createFakeConnection() {
  let activeFault: CloudFault | null = null;
  let faultyMethod: CloudMethod | undefined;
  const { startPause, waitUntilResumed } = createPauseControl();

  const controls: ConnectionControls = {
    requests: [],
    setFault(fault, method) {
      activeFault = fault;
      faultyMethod = method;
    },
    pauseResponses: startPause,
  };

  async function sendRequest<Value>(
    method: CloudMethod,
    applyRequest: () => CloudResult<Value>,
  ): Promise<CloudResult<Value>> {
    controls.requests.push(method);
    const fault = (faultyMethod ?? method) === method ? activeFault : null;
    const isApplied = fault === null || fault === 'lostResponse';
    const result = isApplied ? applyRequest() : createFailure(fault);
    await waitUntilResumed();
    return fault === 'lostResponse' ? createFailure('timeout') : result;
  }

  return { controls, sendRequest };
}
