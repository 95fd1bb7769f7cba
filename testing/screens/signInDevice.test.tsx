import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';

import { fillField, pressButton } from '@/testing/queries';
import { renderApp } from '@/testing/renderApp';

const submitEmail = async (email: string) => {
    await renderApp('/account/sign-in', {
        handlers: { 'POST /auth/request-code': () => undefined },
    });
    await fillField('Email', email);
    await pressButton('Send code');
};

it('announces a field error to the screen reader', async () => {
    await submitEmail('ada@example');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        expect.stringContaining('Enter an email address'),
    );
});

if (Platform.OS === 'android') {
    it('returns from the code step to the email step on the back button', async () => {
        await submitEmail('ada@example.com');
        await screen.findByText('Check your email');

        await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

        expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.com');
    });
}
