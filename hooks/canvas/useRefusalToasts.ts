import { useEffect } from 'react';

import type { Editor } from '@/engine/editor/types';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useToast } from '@/hooks/useToast';

/** Tells the user why `editor` refused an edit. */
export const useRefusalToasts = (editor: Editor): void => {
    const formatMessage = useFormatMessage();
    const { showToast } = useToast();

    useEffect(
        () =>
            editor.subscribeToRefusals((reason) =>
                showToast({ message: formatMessage(`refusal.${reason}`) }),
            ),
        [editor, showToast, formatMessage],
    );
};
