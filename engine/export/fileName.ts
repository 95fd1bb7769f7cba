import { normalizeText, truncateText } from '@/engine/text';

/** Characters that a file system or a file URI reserves, and those that reverse text direction. */
const RESERVED_PATTERN = /[/\\:*?"<>|#%[\]^`{}\u202A-\u202E\u2066-\u2069]/g;

/** At four bytes each, this many code points and the extension fit a 255-byte file name. */
const MAX_STEM_LENGTH = 60;

const DEFAULT_STEM = 'Lineflock';

/** Returns a file name that keeps as much of `title` as every platform accepts. */
export const getExportFileName = (title: string): string => {
    const text = normalizeText(title.replace(RESERVED_PATTERN, ' ')).replace(/\.svg$/i, '');
    const stem = truncateText(text, MAX_STEM_LENGTH).replace(/^[. ]+|[. ]+$/g, '');
    return `${stem || DEFAULT_STEM}.svg`;
};
