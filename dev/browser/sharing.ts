import { clipboard } from '@/services/clipboard';
import type { FileService, SharingService } from '@/services/types';

/** A shared file is downloaded, and shared text goes to the clipboard. */
export const createBrowserSharing = (files: FileService): SharingService => ({
    shareSvgFile: async (path) => {
        const link = document.createElement('a');
        link.href = files.getUri(path);
        link.download = path.slice(path.lastIndexOf('/') + 1);
        link.click();
    },

    shareText: (text) => clipboard.copyText(text),
});
