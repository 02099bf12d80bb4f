import { setImmediate as flushPromises } from 'node:timers/promises';

import type { CloudApi, CloudResult } from '@/services/api/CloudApi';

import { createFailure } from '../../../fakes/cloud/cloudResults';

/** A request on its way to the server, or a response on its way back. */
type Message = { deliverMessage(): void | Promise<void>; dropMessage(): void };

/** Holds each sync message until the test moves it, so a seed fixes the interleaving of devices. */
export function createSteppedApi(api: CloudApi) {
  const messages: Message[] = [];
  let isThrottled = false;

  function holdMessages<Args extends unknown[], Value>(
    sendRequest: (...args: Args) => Promise<CloudResult<Value>>,
  ) {
    return (...args: Args) =>
      new Promise<CloudResult<Value>>((resolve) => {
        const dropMessage = () => resolve(createFailure('timeout'));
        async function deliverRequest() {
          const result = await sendRequest(...args);
          messages.push({ deliverMessage: () => resolve(result), dropMessage });
        }
        messages.push({ deliverMessage: deliverRequest, dropMessage });
      });
  }

  return {
    ...api,
    putProfile: holdMessages(api.putProfile),
    deleteProfile: holdMessages(api.deleteProfile),
    putRobot: holdMessages(api.putRobot),
    uploadSound: holdMessages(api.uploadSound),
    downloadSound: holdMessages(async (token: string, soundId: string) =>
      isThrottled ? createFailure('timeout') : api.downloadSound(token, soundId),
    ),
    fetchChanges: holdMessages(api.fetchChanges),

    async deliverMessages(maxCount = Infinity): Promise<void> {
      await flushPromises();
      for (let count = 0; count < maxCount && messages.length > 0; count += 1) {
        await messages.shift()?.deliverMessage();
        await flushPromises();
      }
    },
    /** A throttled connection still carries records, but every download of a sound times out. */
    setThrottled(nextIsThrottled: boolean): void {
      isThrottled = nextIsThrottled;
    },
    dropMessage: () => messages.shift()?.dropMessage(),
    /** The run that waits for a message never continues, as when its process is killed. */
    abandonMessages: () => void messages.splice(0),
  };
}
