import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToOnlineStatus = (listener: () => void): (() => void) =>
    onlineManager.subscribe(listener);

/** Whether the server seems reachable. Use it for banners; a request's own result decides. */
export const useIsOnline = (): boolean =>
    useSyncExternalStore(subscribeToOnlineStatus, () => onlineManager.isOnline());
