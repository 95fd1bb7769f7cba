import type { DrawingMetadata, DrawingSettings } from '@/sync/storage/head';
import type { StoredDrawing } from '@/sync/storage/storedDrawing';

/** Returns the title and default palette as this user sees them, queued changes included. */
export const getSettings = (metadata: DrawingMetadata): DrawingSettings => ({
    title: metadata.title,
    defaultPalette: metadata.localPalette ?? metadata.defaultPalette,
    ...metadata.pendingSettings,
});

export const changeSettings = (stored: StoredDrawing, changes: Partial<DrawingSettings>): void => {
    const { role, pendingSettings } = stored.getMetadata();
    if (stored.location.userId === null) {
        stored.updateMetadata(changes);
    } else if (role === 'owner') {
        stored.updateMetadata({ pendingSettings: { ...pendingSettings, ...changes } });
    } else if (changes.title === undefined) {
        stored.updateMetadata({ localPalette: changes.defaultPalette ?? null });
    } else {
        throw new Error(`Role ${role} cannot rename drawing ${stored.location.drawingId}`);
    }
};
