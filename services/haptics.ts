import {
    impactAsync,
    ImpactFeedbackStyle,
    notificationAsync,
    NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticFeedback, HapticsService } from '@/services/types';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
    longPress: () => impactAsync(ImpactFeedbackStyle.Medium),
    confirmation: () => notificationAsync(NotificationFeedbackType.Success),
    compassReset: () => impactAsync(ImpactFeedbackStyle.Light),
};

export const haptics: HapticsService = {
    playFeedback: (feedback) => void FEEDBACK_PLAYERS[feedback](),
};
