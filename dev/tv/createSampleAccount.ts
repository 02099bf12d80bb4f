import { createTombstone } from '@/domain/robotRules';
import { getCurrentTimestamp } from '@/domain/timestamps';
import type { CloudApi } from '@/services/api/CloudApi';

import { unwrapResult } from '../../test/fakes/cloud/cloudResults';
import { createFakeCloud } from '../../test/fakes/createFakeCloud';
import { createFakeFileStore } from '../../test/fakes/createFakeFileStore';
import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { createFakeTokenStore } from '../../test/fakes/createFakeTokenStore';
import type { PreviewQuery } from '../previewQuery';
import {
  addSimulatedResult,
  getSampleProfile,
  getSampleRobot,
  SAMPLE_RECORDS,
} from '../sampleFamily';
import { TEST_LOGIN_CODE, TEST_LOGIN_DOMAIN } from '../testLogin';

const SAMPLE_EMAIL = `parent@${TEST_LOGIN_DOMAIN}`;

/** An account with the sample family. It is in memory, so it needs no server. */
export async function createSampleAccount(state: PreviewQuery['account']) {
  const cloud = createFakeCloud();
  const phoneApi = cloud.createApi();
  const tvApi = cloud.createApi();
  const { token } = cloud.signIn(SAMPLE_EMAIL);
  for (const { profile, robots } of state === 'empty' ? [] : SAMPLE_RECORDS) {
    await unwrapResult(phoneApi.putProfile(token, profile));
    await Promise.all(
      robots.map((robot) => unwrapResult(phoneApi.putRobot(token, addSimulatedResult(robot)))),
    );
  }
  if (state === 'loading') {
    tvApi.pauseResponses();
  }
  const credentials = { ...cloud.signIn(SAMPLE_EMAIL), email: SAMPLE_EMAIL };
  const cloudApi: CloudApi = {
    ...tvApi,
    createSession: (email, code) =>
      tvApi.createSession(email, code === TEST_LOGIN_CODE ? cloud.getLatestCode(email) : code),
  };

  return {
    services: {
      cloudApi,
      fileStore: createFakeFileStore(),
      storage: createFakeStorage(),
      tokenStore: createFakeTokenStore(state === 'signedOut' ? null : credentials),
    },
    /** Events outside the TV, which its next sync run observes. */
    controls: {
      setFault: tvApi.setFault,
      deleteRobot: (name: string) =>
        phoneApi.putRobot(token, createTombstone(getSampleRobot(name), getCurrentTimestamp())),
      deleteProfile: (nickname: string) =>
        phoneApi.deleteProfile(token, getSampleProfile(nickname).id),
    },
  };
}
