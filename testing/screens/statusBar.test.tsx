import { screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/queries';
import { renderOfflineCanvas } from '@/testing/renderCanvas';

const findDarkStatusBarScreens = () =>
    screen.container.queryAll(({ props }) => props.statusBarStyle === 'dark');

it('gives the native screen of Canvas dark status bar text', async () => {
    await renderOfflineCanvas();

    expect(findDarkStatusBarScreens()).toHaveLength(1);
});

it('leaves no dark status bar text after Canvas has closed', async () => {
    await renderOfflineCanvas();

    await pressButton('Back');

    expect(findDarkStatusBarScreens()).toHaveLength(0);
});
