import type { DrawingSummary } from '@/sync/library/types';
import type { SessionStatus } from '@/sync/session/types';

export type SyncState =
    'notSaved' | 'notSynced' | 'failed' | 'loading' | 'local' | 'pending' | 'connecting' | 'synced';

/** Returns the most urgent fact about where an open drawing's edits are stored. */
export const getSyncState = (mode: DrawingSummary['mode'], status: SessionStatus): SyncState => {
    if (status.hasWriteError) return 'notSaved';
    if (hasLostAccess(status)) return 'notSynced';
    if (status.hasRepeatedFailures) return 'failed';
    if (status.progress !== null) return 'loading';
    if (mode === 'offline') return 'local';
    if (status.pendingCount > 0) return 'pending';
    if (status.failedCount > 0) return 'notSynced';
    return status.isConnected ? 'synced' : 'connecting';
};

export const isAccessLoss = (
    reason: SessionStatus['readOnlyReason'] | DrawingSummary['copyOffer'],
): boolean => reason === 'removed' || reason === 'deleted';

export const hasLostAccess = (status: SessionStatus): boolean =>
    isAccessLoss(status.readOnlyReason);
