/** The `localStorage` keys through which the end-to-end tests set up the browser preview. */
export const API_URL_KEY = 'lineflock.apiUrl';
/** Holds `{token, user}` as JSON. The preview signs that user in once, at its next start. */
export const INITIAL_SESSION_KEY = 'lineflock.initialSession';

/** How the fake store answers. See `dev/billing.fake.ts`. */
export const BILLING_OUTCOME_KEY = 'lineflock.billingOutcome';
