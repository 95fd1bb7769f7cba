import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { colors } from '@/util/theme';

extend([a11yPlugin]);

/** Returns white or black, whichever has a contrast of at least 4.5 on `backgroundColor`. */
export const getContrastingTextColor = (backgroundColor: string): string =>
    colord(colors.text).isReadable(backgroundColor) ? colors.text : colors.darkText;
