import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { findDrawing } from '@/util/drawings';
import { navigateBack } from '@/util/navigation';
import { hasLostAccess } from '@/util/syncState';

import type { OpenCanvas } from '@/hooks/canvas/types';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheets } from '@/hooks/useSheets';
import { useStore } from '@/hooks/useStore';
import type { DrawingSummary } from '@/sync/library/types';

import OfflineCopySheet from '@/sheets/drawings/offlineCopy.sheet';

/** Offers "Save as offline copy" once for each cause, and returns a function that offers it again. */
export const useCopyOffer = ({ session, editor }: OpenCanvas): (() => void) => {
    const { library } = useRuntime();
    const { openSheet, closeAllSheets } = useSheets();
    const isFocused = useIsFocused();

    const copyOffer = useStore(
        library.state,
        (state) => findDrawing(state, session.drawingId)?.copyOffer ?? null,
    );
    // A sheet would cancel the touch, and the stroke in progress belongs in the copy.
    const isWaitingForStroke = useStore(
        editor.overlay,
        ({ activeStroke }) => copyOffer !== null && activeStroke !== null,
    );

    const showOffer = async (): Promise<void> => {
        await closeAllSheets();
        const drawing = findDrawing(library.state.getState(), session.drawingId);
        if (!drawing?.copyOffer) return;

        const isAccessLost = hasLostAccess(session.status.getState());
        await openSheet(OfflineCopySheet, {
            drawing,
            onSaved: isAccessLost ? (copy) => router.setParams({ id: copy.drawingId }) : undefined,
            onDiscarded: isAccessLost ? navigateBack : undefined,
        });
    };

    const handleNewOffer = useEffectEvent(showOffer);
    const handledOfferRef = useRef<DrawingSummary['copyOffer']>(null);
    useEffect(() => {
        if (!isFocused || isWaitingForStroke || copyOffer === handledOfferRef.current) return;
        handledOfferRef.current = copyOffer;
        // After a rejected edit the user can keep drawing, so only the banner reports it.
        if (copyOffer && copyOffer !== 'rejected') void handleNewOffer();
    }, [copyOffer, isFocused, isWaitingForStroke]);

    return () => void showOffer();
};
