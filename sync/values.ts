/** Compares small JSON values whose keys are in the same order. */
export const isJsonEqual = (first: unknown, second: unknown): boolean =>
    first === second || JSON.stringify(first) === JSON.stringify(second);

/** Returns `previous` when all fields are identical, so that subscribers see no change. */
export const reuseIfEqual = <Value extends object>(previous: Value, next: Value): Value =>
    (Object.keys(next) as (keyof Value)[]).every((key) => previous[key] === next[key])
        ? previous
        : next;

/** Returns `previous` when both lists hold identical items. */
export const reuseListIfEqual = <Item>(
    previous: readonly Item[],
    next: readonly Item[],
): readonly Item[] =>
    previous.length === next.length && next.every((item, index) => item === previous[index])
        ? previous
        : next;
