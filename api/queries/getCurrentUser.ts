import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

export const getCurrentUser = (api: ApiClient): Promise<Schemas['User']> => getData(api.GET('/me'));
