import { useState } from 'react';

import { parseHexColor } from '@/util/editorInputRules';
import type { MessageId } from '@/util/messages';

export type ColorInput = {
    /** The last valid colour, as `#RRGGBB`. */
    color: string;
    hexText: string;
    errorId: MessageId | null;
    setHexText: (text: string) => void;
    setErrorId: (errorId: MessageId) => void;
    /** Returns the colour, or shows why `hexText` is none and returns null. */
    validateColor: () => string | null;
};

/** The state that a colour picker shares with its hex field. */
export const useColorInput = (initialColor: string): ColorInput => {
    const [color, setColor] = useState(initialColor);
    const [hexText, setHexText] = useState(initialColor);
    const [errorId, setErrorId] = useState<MessageId | null>(null);

    return {
        color,
        hexText,
        errorId,
        setErrorId,
        setHexText: (text) => {
            const input = parseHexColor(text);
            if (!input.errorId) setColor(input.value);
            setHexText(text);
            setErrorId(null);
        },
        validateColor: () => {
            const input = parseHexColor(hexText);
            setHexText(input.value);
            setErrorId(input.errorId);
            return input.errorId ? null : input.value;
        },
    };
};
