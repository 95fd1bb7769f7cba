import { screen } from '@testing-library/react-native';

import { durations } from '@/util/theme';

import type { Toast } from '@/context/ToastContext';
import { useToast } from '@/hooks/useToast';
import { pressButton } from '@/testing/queries';
import { startApp } from '@/testing/renderApp';
import { advanceTime } from '@/testing/timers';

import TextButton from '@/components/controls/TextButton';

const ToastButton = ({ toast }: { toast: Toast }) => {
    const { showToast } = useToast();
    return <TextButton label="Show" onPress={() => showToast(toast)} />;
};

const renderToast = async (toast: Toast) => {
    await (await startApp()).renderElement(<ToastButton toast={toast} />);
    await pressButton('Show');
    return screen.getByText(toast.message);
};

it('hides a toast after its duration', async () => {
    const message = await renderToast({ message: 'Saved' });

    await advanceTime(durations.toast);

    expect(message).not.toBeOnTheScreen();
});

it('runs the action of a toast', async () => {
    const onPress = jest.fn();
    await renderToast({ message: 'No access', action: { label: 'Settings', onPress } });

    await pressButton('Settings');

    expect(onPress).toHaveBeenCalledTimes(1);
});
