import { act } from '@testing-library/react-native';

export const advanceTime = (durationMs: number) =>
    act(() => jest.advanceTimersByTimeAsync(durationMs));
