import { createBilling } from '@/services/billing';
import type { BillingResult, DeviceServices } from '@/services/types';

const RECEIPT_KEY = 'fake-billing-receipt';
const MONTHLY_PRICE = '$2.99';

type FakeBillingOptions = Pick<DeviceServices, 'storage' | 'generateId'> & {
    /** Returns how the store answers, as an outcome of `BillingResult`. The default is `success`. */
    readOutcome: () => string | null | undefined;
};

/** A store that charges nothing. Only the development server accepts its receipts. */
export const createFakeBillingFactory = ({
    storage,
    generateId,
    readOutcome,
}: FakeBillingOptions): DeviceServices['createBilling'] => {
    const getOutcome = (): BillingResult['outcome'] =>
        (readOutcome() ?? 'success') as BillingResult['outcome'];

    const purchase = async (): Promise<BillingResult> => {
        const outcome = getOutcome();
        if (outcome !== 'success' && outcome !== 'pending') return { outcome };

        // A pending purchase is saved too, so that a later restore acts as its approval.
        const receipt = `dev-pro:${generateId()}`;
        await storage.setMany({ [RECEIPT_KEY]: receipt });
        return outcome === 'success' ? { outcome, receipt } : { outcome };
    };

    const restore = async (): Promise<BillingResult> => {
        const outcome = getOutcome();
        if (outcome !== 'success') return { outcome };

        const { [RECEIPT_KEY]: receipt } = await storage.getMany([RECEIPT_KEY]);
        return receipt ? { outcome, receipt } : { outcome: 'notFound' };
    };

    return (api) => {
        const billing = createBilling(api);
        return {
            ...billing,
            purchase,
            restore,
            getStatus: async () => ({
                ...(await billing.getStatus()),
                monthlyPrice: getOutcome() === 'unavailable' ? null : MONTHLY_PRICE,
            }),
        };
    };
};
