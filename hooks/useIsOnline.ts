import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

/** Whether the server seems reachable. Use it for banners; a request's own result decides. */
export const useIsOnline = (): boolean =>
    useSyncExternalStore(subscribe, () => onlineManager.isOnline());
