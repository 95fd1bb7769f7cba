import { useState } from 'react';

import { parsePaletteName } from '@/util/editorInputRules';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import type { Palette } from '@/sync/palettes/types';

export type PaletteDraft = {
    /** The palette as it was when the draft began. Undefined for a new one. */
    original: Palette | undefined;
    /** False when saving adds a palette: a new one, or a copy of a starter or someone else's. */
    isOwn: boolean;
    name: string;
    swatches: readonly string[];
    nameError: string | null;
    swatchError: string | null;
    isEdited: boolean;
    setName: (name: string) => void;
    setSwatches: (swatches: readonly string[]) => void;
    /** Returns the palette to save, or shows the errors and returns null. */
    validatePalette: () => Palette | null;
};

export const usePaletteDraft = (initialPalette: Palette | undefined): PaletteDraft => {
    const formatMessage = useFormatMessage();
    const { palettes, services } = useRuntime();
    const [{ original, isOwn, id }] = useState(() => {
        const own = palettes.state.getState().palettes.find(({ id }) => id === initialPalette?.id);
        return { original: initialPalette, isOwn: !!own, id: own?.id ?? services.generateId() };
    });
    const { name: originalName = '', swatches: originalSwatches = [] } = original ?? {};
    const [name, setName] = useState(originalName);
    const [swatches, setSwatches] = useState(originalSwatches);
    const [isValidated, setIsValidated] = useState(false);

    const { value: parsedName, errorId: nameErrorId } = parsePaletteName(name);
    const isEmpty = swatches.length === 0;

    return {
        original,
        isOwn,
        name,
        swatches,
        nameError: isValidated && nameErrorId ? formatMessage(nameErrorId) : null,
        swatchError: isValidated && isEmpty ? formatMessage('paletteEditor.colorsRequired') : null,
        isEdited: name !== originalName || swatches.join() !== originalSwatches.join(),
        setName,
        setSwatches,
        validatePalette: () => {
            setIsValidated(true);
            return nameErrorId || isEmpty ? null : { id, name: parsedName, swatches };
        },
    };
};
