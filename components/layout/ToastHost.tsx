import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors, durations, sizes } from '@/util/theme';

import { ToastContext, type Toast } from '@/context/ToastContext';
import { useBarInsets } from '@/hooks/useBarInsets';

import Banner from '@/components/controls/Banner';

/** Shows one toast at a time, above any sheet and under the header, where no keyboard covers it. */
const ToastHost = ({ children }: PropsWithChildren): ReactElement => {
    const [toast, setToast] = useState<Toast | null>(null);
    const { contentTop, left, right } = useBarInsets();

    useEffect(() => {
        if (!toast) return;
        AccessibilityInfo.announceForAccessibility(toast.message);
        const duration = toast.action ? durations.toastWithAction : durations.toast;
        const timer = setTimeout(() => setToast(null), duration);
        return () => clearTimeout(timer);
    }, [toast]);

    const handleAction = (): void => {
        setToast(null);
        toast?.action?.onPress();
    };

    return (
        <ToastContext value={setToast}>
            {children}
            {toast && (
                <TrueSheetOverlay>
                    <Animated.View
                        entering={FadeIn.duration(durations.transition)}
                        style={[styles.container, { top: contentTop, left, right }]}
                    >
                        <Banner
                            message={toast.message}
                            tone={toast.tone}
                            icon={toast.tone === 'danger' ? CircleAlert : Info}
                            action={toast.action && { ...toast.action, onPress: handleAction }}
                            style={[styles.toast, !toast.action && styles.passive]}
                        />
                    </Animated.View>
                </TrueSheetOverlay>
            )}
        </ToastContext>
    );
};

export default ToastHost;

const styles = StyleSheet.create({
    container: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
    toast: {
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        borderWidth: 1,
        borderColor: colors.control,
    },
    passive: { pointerEvents: 'none' },
});
