import type { ReadonlyStore } from '@/engine/store';
import type { SyncContext } from '@/sync/client/types';
import type { ImageFiles } from '@/sync/images/imageFiles';

/** What the parts of the drawing library share. */
export type LibraryContext = SyncContext & {
    imageFiles: ImageFiles;
    blockedUserIds: ReadonlyStore<readonly string[]>;
    /** Returns null for a guest. */
    getUserId(): string | null;
};

/** Returns the key of the current user's entry in a drawing's `views`. */
export const getViewKey = (context: LibraryContext): string => context.getUserId() ?? 'guest';

export const requireUserId = (context: LibraryContext): string => {
    const userId = context.getUserId();
    if (userId === null) throw new Error('An online drawing needs a signed-in user');
    return userId;
};
