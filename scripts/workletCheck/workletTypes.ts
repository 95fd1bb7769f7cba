import ts from 'typescript';

import { isInWorklet } from '@/scripts/workletCheck/workletSyntax';

/** The functions and values of these packages are made for the UI runtime. */
const WORKLET_PACKAGE_PATH = /\/node_modules\/react-native-(reanimated|worklets|gesture-handler)\//;

const ECMASCRIPT_LIBRARY_PATH = /\/typescript\/lib\/lib\.es[^/]*$/;

/** ECMAScript methods that Hermes lacks. Only the main runtime has their polyfills. */
const POLYFILLED_METHODS = new Set(['toSorted']);

/** The only class instances that react-native-worklets can copy, besides typed arrays. */
const SERIALIZABLE_CLASSES = /^((Readonly)?(Map|Set)|RegExp|Error|ArrayBuffer|\w+Array)$/;

const getFileName = (node: ts.Node): string => node.getSourceFile().fileName;

export const isEcmaScriptDeclaration = (declaration: ts.Node): boolean =>
    ECMASCRIPT_LIBRARY_PATH.test(getFileName(declaration));

const isWorkletPackageDeclaration = (declaration: ts.Node): boolean =>
    WORKLET_PACKAGE_PATH.test(getFileName(declaration));

/** Returns true for the `Worklet` type of `util/worklet.ts`. */
export const hasWorkletBrand = (type: ts.Type): boolean =>
    type.getNonNullableType().getProperty('workletBrand') !== undefined;

const isAvailableOnUiRuntime = (declaration: ts.SignatureDeclaration): boolean => {
    if (isEcmaScriptDeclaration(declaration)) {
        return !POLYFILLED_METHODS.has(declaration.name?.getText() ?? '');
    }
    return isWorkletPackageDeclaration(declaration) || isInWorklet(declaration);
};

/** Returns true when `type` is a function that is not known to run on the UI runtime. */
export const isMainRuntimeFunction = (type: ts.Type): boolean => {
    const nonNullableType = type.getNonNullableType();
    if (nonNullableType.symbol?.valueDeclaration?.kind === ts.SyntaxKind.ClassDeclaration) {
        return nonNullableType.getConstructSignatures().length > 0;
    }
    return (
        !hasWorkletBrand(type) &&
        nonNullableType
            .getCallSignatures()
            .some((signature) => !isAvailableOnUiRuntime(signature.getDeclaration()))
    );
};

/**
 * Returns true when a copy of a value of `type` works on the UI runtime: plain data, worklets and
 * shared values do, while class instances, refs and objects with ordinary methods do not.
 */
export const isSerializable = (
    checker: ts.TypeChecker,
    type: ts.Type,
    visitedTypes = new Set<ts.Type>(),
): boolean => {
    if (visitedTypes.has(type) || hasWorkletBrand(type)) return true;
    visitedTypes.add(type);
    const areSerializable = (types: readonly ts.Type[]): boolean =>
        types.every((member) => isSerializable(checker, member, visitedTypes));

    if (type.isUnionOrIntersection()) return areSerializable(type.types);
    if (!(type.flags & ts.TypeFlags.Object)) return true;
    if (checker.isArrayType(type) || checker.isTupleType(type)) {
        return areSerializable(checker.getTypeArguments(type as ts.TypeReference));
    }
    if (type.getCallSignatures().length > 0) return !isMainRuntimeFunction(type);

    const { name, flags, declarations = [] } = type.symbol;
    if (declarations.some(isWorkletPackageDeclaration)) return true;
    if (flags & ts.SymbolFlags.Class || name === 'RefObject') return false;
    if (flags & ts.SymbolFlags.Interface && declarations.some(isEcmaScriptDeclaration)) {
        return SERIALIZABLE_CLASSES.test(name);
    }
    return areSerializable(type.getProperties().map((member) => checker.getTypeOfSymbol(member)));
};
