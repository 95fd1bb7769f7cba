import { colord } from 'colord';

import { isLayerNameValid } from '@/engine/editor/layerCommands';
import { normalizeText } from '@/engine/text';
import { parseTitle, type ParsedInput } from '@/util/inputRules';

/** Accepts three or six digits in any letter case and with any spacing, and gives `#RRGGBB`. */
export const parseHexColor = (text: string): ParsedInput => {
    const digits = text
        .normalize('NFKC')
        .replace(/[\s\u200B-\u200F]/g, '')
        .replace(/^#+/, '');
    return /^([\da-f]{3}){1,2}$/i.test(digits)
        ? { value: colord(`#${digits}`).toHex().toUpperCase(), errorId: null }
        : { value: text, errorId: 'color.hexInvalid' };
};

export const parseLayerName = (text: string): ParsedInput => {
    const value = normalizeText(text);
    return { value, errorId: isLayerNameValid(value) ? null : 'refusal.layer_name_invalid' };
};

/** A palette's name has the same limit as a drawing's title. */
export const parsePaletteName = (text: string): ParsedInput => {
    const value = normalizeText(text);
    return value === '' ? { value, errorId: 'paletteEditor.nameRequired' } : parseTitle(value);
};
