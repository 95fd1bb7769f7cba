import { screen, waitFor } from '@testing-library/react-native';

import { createFakeBillingFactory } from '@/dev/billing.fake';
import { createFakeStorage } from '@/sync/testing/fakeStorage';
import { buildMember } from '@/testing/builders';
import { createErrorHandler } from '@/testing/fakeHttpServer';
import { pressButton } from '@/testing/queries';
import { renderApp } from '@/testing/renderApp';

const PURCHASE_LABEL = 'Get Pro for $2.99 a month';
const freeMember = buildMember();
const proMember = { ...freeMember, isPro: true, proExpiresAt: '2099-03-15T12:00:00Z' };
const lapsedMember = { ...freeMember, proExpiresAt: '2020-03-15T12:00:00Z' };

const renderWithStore = ({
    outcome = 'success',
    url = '/subscription',
    member = freeMember,
} = {}) =>
    renderApp(url, {
        member,
        handlers: {
            'GET /me': () => member,
            'POST /me/subscription': () => proMember,
            'POST /drawings': createErrorHandler(402, 'drawing_limit_exceeded'),
        },
        services: {
            createBilling: createFakeBillingFactory({
                storage: createFakeStorage(),
                generateId: () => 'id',
                readOutcome: () => outcome,
            }),
        },
    });

it('says that a release build cannot take payment, and offers no purchase', async () => {
    await renderApp('/subscription', {
        member: freeMember,
        handlers: { 'GET /me': () => freeMember },
    });

    expect(await screen.findByText(/Pro can’t be bought or restored here/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Get Pro/ })).toBeNull();
});

it('shows Pro once the server has accepted the receipt', async () => {
    const { server } = await renderWithStore();

    await pressButton(PURCHASE_LABEL);

    expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
    expect(server.getRequests('POST /me/subscription')[0].body).toEqual({ receipt: 'dev-pro:id' });
});

it.each([
    ['cancelled', /you haven’t been charged/],
    ['failed', /Check your payment method/],
    ['pending', /waiting for approval/],
])('explains a %s purchase and grants nothing', async (outcome, expectedText) => {
    const { server } = await renderWithStore({ outcome });

    await pressButton(PURCHASE_LABEL);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(server.getRequests('POST /me/subscription')).toEqual([]);
});

it('recovers through Restore a purchase whose receipt did not reach the server', async () => {
    const { server } = await renderWithStore();
    server.setHandler('POST /me/subscription', createErrorHandler(503, 'service_unavailable'));
    await pressButton(PURCHASE_LABEL);
    await screen.findByText(/The store has your purchase/);
    server.setHandler('POST /me/subscription', () => proMember);

    await pressButton('Restore purchase');

    expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
});

it("shows the server's reason for refusing a receipt", async () => {
    const { server } = await renderWithStore();
    server.setHandler('POST /me/subscription', createErrorHandler(409, 'receipt_in_use'));

    await pressButton(PURCHASE_LABEL);

    expect(await screen.findByText(/belongs to another Lineflock account/)).toBeOnTheScreen();
});

it('says when there is no purchase to restore', async () => {
    await renderWithStore();
    await screen.findByRole('button', { name: PURCHASE_LABEL });

    await pressButton('Restore purchase');

    expect(await screen.findByText(/no Pro purchase to restore/)).toBeOnTheScreen();
});

it("shows a Pro member's expiry date", async () => {
    await renderWithStore({ member: proMember });

    expect(await screen.findByText('Mar 15, 2099')).toBeOnTheScreen();
});

it('keeps the Paywall open when the saved plan is Pro but has lapsed', async () => {
    const { server } = await renderWithStore({ url: '/', member: proMember });
    server.setHandler('GET /me', () => lapsedMember);

    await pressButton('New online drawing');

    expect(await screen.findByText('Pro ended')).toBeOnTheScreen();
});

it('does not repeat the refused action when the user leaves the Paywall', async () => {
    const app = await renderWithStore({ url: '/' });
    await pressButton('New online drawing');
    await screen.findByText('You’ve used your 3 free online drawings.');

    await pressButton('Back');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(app.server.getRequests('POST /drawings')).toHaveLength(1);
});
