import { colord, extend } from 'colord';
import namesPlugin from 'colord/plugins/names';

extend([namesPlugin]);

/** Returns the closest CSS colour name, for screen readers. */
export const getColorName = (color: string): string =>
    colord(color).toName({ closest: true }) ?? color;
