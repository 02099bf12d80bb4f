import { createHttpCloudApi } from '@/services/api/createHttpCloudApi';

import { API_URL } from '../ports';

export const previewCloudApi = createHttpCloudApi(process.env.EXPO_PUBLIC_API_URL ?? API_URL);
