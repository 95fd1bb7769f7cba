import EyeOff from 'lucide-react-native/icons/eye-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';

import { useIsContentOffscreen } from '@/hooks/canvas/surface/useIsContentOffscreen';
import type { OpenCanvas } from '@/hooks/canvas/types';
import { useLayers } from '@/hooks/canvas/useLayers';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useStore } from '@/hooks/useStore';

import CanvasPill from '@/components/canvas/status/CanvasPill';

const NavigationPill = ({ session, document, camera }: OpenCanvas): ReactElement | null => {
    const formatMessage = useFormatMessage();
    const isContentOffscreen = useIsContentOffscreen(document, camera);
    const followedUserId = useStore(camera.followedUserId);
    const username = useStore(
        session.presence.users,
        (users) => users.find(({ userId }) => userId === followedUserId)?.username,
    );

    if (username !== undefined) {
        return (
            <CanvasPill
                icon={LocateFixed}
                label={formatMessage('canvas.following', { username })}
                actionLabel={formatMessage('canvas.stop')}
                onPress={camera.stopFollowing}
            />
        );
    }
    if (!isContentOffscreen) return null;
    return (
        <CanvasPill
            icon={Scan}
            label={formatMessage('canvas.backToContent')}
            onPress={camera.zoomToFit}
        />
    );
};

/** Warns before a stroke that the active layer would refuse it. */
const ActiveLayerPill = ({ document, editor }: OpenCanvas): ReactElement | null => {
    const formatMessage = useFormatMessage();
    const { tool, drawingTool, drawRefusal, activeLayerId } = useStore(editor.state);
    const layer = useLayers(document).find(({ id }) => id === activeLayerId);
    if (!layer || tool !== drawingTool) return null;

    if (drawRefusal === 'layer_locked') {
        return (
            <CanvasPill
                icon={Lock}
                label={formatMessage('layers.lockedNotice', { name: layer.name })}
                actionLabel={formatMessage('layers.unlockAction')}
                onPress={() => editor.setLayerLocked(layer.id, false)}
            />
        );
    }
    if (drawRefusal !== 'layer_hidden') return null;
    return (
        <CanvasPill
            icon={EyeOff}
            label={formatMessage('layers.hiddenNotice', { name: layer.name })}
            actionLabel={formatMessage('layers.showAction')}
            onPress={() => editor.setLayerVisible(layer.id, true)}
        />
    );
};

const CanvasPills = (canvas: OpenCanvas): ReactElement => (
    <>
        <NavigationPill {...canvas} />
        <ActiveLayerPill {...canvas} />
    </>
);

export default CanvasPills;
