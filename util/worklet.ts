/**
 * A function that is passed around as a value and called on the UI runtime. The worklet check
 * accepts calls of this type, and requires a `'worklet'` directive wherever one is provided.
 */
export type Worklet<Callback> = Callback & { readonly workletBrand?: never };
