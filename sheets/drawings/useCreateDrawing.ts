import { useMutation } from '@tanstack/react-query';

import { navigateToDrawing } from '@/util/navigation';

import { createDrawing } from '@/api/actions/createDrawing';
import { NetworkError } from '@/api/errors';
import { createLayers } from '@/engine/document/layers';
import type { Layer } from '@/engine/document/types';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePaywall } from '@/hooks/usePaywall';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheets } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';

import { useConfirm } from '@/sheets/useConfirm';

export type DrawingCreation = {
    onCreateOffline: () => void;
    onCreateOnline: () => void;
    isCreatingOffline: boolean;
    isCreatingOnline: boolean;
};

/** The two create actions, from the press to the open canvas. */
export const useCreateDrawing = (): DrawingCreation => {
    const formatMessage = useFormatMessage();
    const { api, auth, library, services } = useRuntime();
    const { closeAllSheets } = useSheets();
    const { showError } = useToast();
    const isOnline = useIsOnline();
    const requireSignIn = useRequireSignIn();
    const { runWithPaywall } = usePaywall();
    const confirmAction = useConfirm();

    const findUnusedTitle = (): string => {
        const usedTitles = new Set(library.state.getState().drawings.map(({ title }) => title));
        for (let number = 1; ; number++) {
            const title = formatMessage('create.defaultTitle', { number });
            if (!usedTitles.has(title)) return title;
        }
    };

    const buildEmptyDrawing = (): { title: string; layers: Layer[] } => ({
        title: findUnusedTitle(),
        layers: createLayers(services.generateId, (number) =>
            formatMessage('create.defaultLayerName', { number }),
        ),
    });

    const openDrawing = async (drawingId: string): Promise<void> => {
        await closeAllSheets();
        navigateToDrawing(drawingId);
    };

    const createOfflineDrawing = async (): Promise<void> =>
        openDrawing(await library.createOfflineDrawing(buildEmptyDrawing()));

    const offerOfflineDrawing = async (): Promise<void> => {
        const isAccepted = await confirmAction({
            title: formatMessage('create.unreachable.title'),
            message: formatMessage('create.unreachable.message'),
            confirmLabel: formatMessage('create.unreachable.confirm'),
        });
        if (isAccepted) await createOfflineDrawing();
    };

    const createOnlineDrawing = async (): Promise<void> => {
        if (!isOnline && auth.getState().status !== 'signedIn') return offerOfflineDrawing();
        if (!(await requireSignIn())) return;

        const request = { id: services.generateId(), ...buildEmptyDrawing() };
        try {
            await runWithPaywall(async () => {
                await library.recordOnlineDrawing(await createDrawing(api, request));
                await openDrawing(request.id);
            });
        } catch (error) {
            if (!(error instanceof NetworkError)) throw error;
            await offerOfflineDrawing();
        }
    };

    // Each mutation spans its whole flow, so its button stays disabled during sign-in too.
    const offlineCreation = useMutation({ mutationFn: createOfflineDrawing, onError: showError });
    const onlineCreation = useMutation({ mutationFn: createOnlineDrawing, onError: showError });

    return {
        onCreateOffline: () => offlineCreation.mutate(),
        onCreateOnline: () => onlineCreation.mutate(),
        isCreatingOffline: offlineCreation.isPending,
        isCreatingOnline: onlineCreation.isPending,
    };
};
