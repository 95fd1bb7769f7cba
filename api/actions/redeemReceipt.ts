import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

export const redeemReceipt = (api: ApiClient, receipt: string): Promise<Schemas['User']> =>
    getData(api.POST('/me/subscription', { body: { receipt } }));
