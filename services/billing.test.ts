import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { createApiClient } from '@/api/client';
import { createBilling } from '@/services/billing';
import { buildMember } from '@/testing/builders';
import { createFakeHttpServer } from '@/testing/fakeHttpServer';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const PLAN = { isPro: true, proExpiresAt: '2099-01-01T00:00:00Z' };
const { network } = createFakeHttpServer({ 'GET /me': () => buildMember(PLAN) });
const billing = createBilling(
    createApiClient({
        baseUrl: 'https://api.example.com',
        fetch: network.fetch,
        getToken: () => 'token',
    }),
);

it('reads the plan from the server and offers no price', async () => {
    expect(await billing.getStatus()).toEqual({ ...PLAN, monthlyPrice: null });
});

it.each(['purchase', 'restore'] as const)(
    'reports the store as unavailable from %s',
    async (action) => {
        expect(await billing[action]()).toEqual({ outcome: 'unavailable' });
    },
);

it("opens the subscription page of the platform's store", async () => {
    await billing.manage();

    const expectedHost = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';
    expect(openURL).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
});
