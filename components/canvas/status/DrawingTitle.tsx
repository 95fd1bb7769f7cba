import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSyncState, type SyncState } from '@/util/syncState';
import { colors, MAX_BAR_FONT_SCALE, sizes, spacing } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import type { DrawingSummary } from '@/sync/library/types';
import type { DrawingSession } from '@/sync/session/types';

import AppText from '@/components/controls/AppText';
import Touchable from '@/components/controls/Touchable';

const APPEARANCES: Record<SyncState, { icon: LucideIcon; color: string }> = {
    local: { icon: Smartphone, color: colors.secondaryText },
    loading: { icon: Hourglass, color: colors.link },
    connecting: { icon: Cloud, color: colors.secondaryText },
    pending: { icon: CloudUpload, color: colors.link },
    synced: { icon: CloudCheck, color: colors.secondaryText },
    failed: { icon: CloudAlert, color: colors.alert },
    notSynced: { icon: CloudOff, color: colors.alert },
    notSaved: { icon: TriangleAlert, color: colors.alert },
};

type DrawingTitleProps = { drawing: DrawingSummary; session: DrawingSession };

/** The title above the sync state. After repeated failures, both are the Retry button. */
const DrawingTitle = ({ drawing, session }: DrawingTitleProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { showToast } = useToast();
    const status = useStore(session.status);
    const syncState = getSyncState(drawing.mode, status);
    const { icon: Icon, color } = APPEARANCES[syncState];
    const values = { count: status.pendingCount, fraction: status.progress };

    const handleRetry = (): void => {
        session.retryFailedWork();
        showToast({ message: formatMessage('syncStatus.retrying') });
    };

    const content = (
        <>
            <AppText
                variant="label"
                role="heading"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
                {drawing.title}
            </AppText>
            <View style={styles.status}>
                <View>
                    <Icon size={sizes.smallIcon} color={color} />
                </View>
                <AppText
                    variant="barCaption"
                    color={color}
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    style={styles.statusText}
                >
                    {formatMessage(`syncStatus.${syncState}`, values)}
                </AppText>
            </View>
        </>
    );
    if (syncState !== 'failed') return <View style={styles.title}>{content}</View>;

    return (
        <Touchable
            label={formatMessage('syncStatus.retry')}
            accessibilityHint={formatMessage('syncStatus.retryHint', values)}
            onPress={handleRetry}
            style={styles.title}
        >
            {content}
        </Touchable>
    );
};

export default DrawingTitle;

const styles = StyleSheet.create({
    title: { flex: 1, justifyContent: 'center', paddingRight: spacing.xs },
    status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    statusText: { flexShrink: 1 },
});
