import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

export const joinDrawing = (
    api: ApiClient,
    request: Schemas['JoinRequest'],
): Promise<Schemas['Drawing']> => getData(api.POST('/join', { body: request }));
