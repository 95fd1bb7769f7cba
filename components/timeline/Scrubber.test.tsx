import { fireEvent, screen } from '@testing-library/react-native';

import { dragSlider } from '@/testing/queries';
import { startApp } from '@/testing/renderApp';

import Scrubber from '@/components/timeline/Scrubber';

const renderScrubber = async (position: number, rowCount: number) => {
    const playback = {
        position,
        rowCount,
        isPlaying: false,
        seekPosition: jest.fn(),
        togglePlaying: jest.fn(),
    };
    await (await startApp()).renderElement(<Scrubber playback={playback} />);
    return playback;
};

it('reaches the end of a long history at step 1,000', async () => {
    const { seekPosition } = await renderScrubber(0, 100_001);

    await dragSlider('History', 1_000);

    expect(seekPosition).toHaveBeenLastCalledWith(100_001);
});

it.each([
    ['increment', 1, 2],
    ['decrement', 1, 0],
    ['increment', 3, 3],
])('the accessibility action %s moves from %d to %d', async (actionName, position, expected) => {
    const { seekPosition } = await renderScrubber(position, 3);
    const slider = screen.getByRole('adjustable', { name: 'History' });

    await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(seekPosition).toHaveBeenLastCalledWith(expected);
});
