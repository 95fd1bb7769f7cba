import { buildMember } from '@/testing/builders';
import { fillField, pressButton } from '@/testing/queries';

const member = buildMember();

/** The routes that `completeSignIn` needs. */
export const SIGN_IN_HANDLERS = {
    'POST /auth/request-code': () => undefined,
    'POST /auth/verify': () => ({ token: 'new-token', user: member }),
};

/** Signs an existing member in on the open Sign-in screen. */
export const completeSignIn = async () => {
    await fillField('Email', member.email);
    await pressButton('Send code');
    await fillField('6-digit code', '123456');
};
