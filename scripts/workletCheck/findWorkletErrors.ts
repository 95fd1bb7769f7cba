import { relative } from 'node:path';
import ts from 'typescript';

import {
    containsNode,
    hasBody,
    isInWorklet,
    isScheduledFunction,
    isVariableReference,
    isWorklet,
    visitValueNodes,
} from '@/scripts/workletCheck/workletSyntax';
import {
    hasWorkletBrand,
    isEcmaScriptDeclaration,
    isMainRuntimeFunction,
    isSerializable,
} from '@/scripts/workletCheck/workletTypes';

/** What the UI runtime has besides the ECMAScript globals. */
const UI_RUNTIME_GLOBALS =
    /^(console|performance|queueMicrotask|(request|cancel)AnimationFrame|(set|clear)(Timeout|Interval))$/;

export type WorkletRule =
    | 'not-a-worklet'
    | 'missing-global'
    | 'captured-before-definition'
    | 'captured-in-default-parameter'
    | 'captured-non-serializable';

/** `location` is `path:line`, and `code` the offending expression. */
export type WorkletError = Readonly<{ rule: WorkletRule; location: string; code: string }>;

const getDeclarations = (checker: ts.TypeChecker, reference: ts.Identifier): ts.Declaration[] => {
    const symbol = ts.isShorthandPropertyAssignment(reference.parent)
        ? checker.getShorthandAssignmentValueSymbol(reference.parent)
        : checker.getSymbolAtLocation(reference);
    return symbol?.declarations ?? [];
};

/** A worklet copies the variables that it captures when it is defined, not when it is called. */
const isDefinedAfter = (declaration: ts.Declaration, worklet: ts.Node): boolean =>
    declaration.end >= worklet.end &&
    (!ts.isFunctionDeclaration(declaration) || isWorklet(declaration)) &&
    ts.findAncestor(declaration.parent, hasBody) === ts.findAncestor(worklet.parent, hasBody);

const checkReference = (
    checker: ts.TypeChecker,
    worklet: ts.FunctionLikeDeclaration,
    reference: ts.Identifier,
): WorkletRule | null => {
    const declarations = getDeclarations(checker, reference);
    const [declaration] = declarations;
    if (!declaration || containsNode(worklet, declaration)) return null;

    if (declaration.getSourceFile().isDeclarationFile) {
        const isAvailable =
            declarations.some(isEcmaScriptDeclaration) || UI_RUNTIME_GLOBALS.test(reference.text);
        return isAvailable ? null : 'missing-global';
    }
    // Captured variables are unpacked in the function's body, after its defaults are evaluated.
    if (worklet.parameters.some((parameter) => containsNode(parameter, reference))) {
        return 'captured-in-default-parameter';
    }
    if (isDefinedAfter(declaration, worklet)) return 'captured-before-definition';
    if (isScheduledFunction(reference)) return null;

    const type = checker.getTypeAtLocation(reference);
    if (isMainRuntimeFunction(type)) return 'not-a-worklet';
    return isSerializable(checker, type) ? null : 'captured-non-serializable';
};

const checkMethodCall = (checker: ts.TypeChecker, call: ts.CallExpression): WorkletRule | null => {
    const callee = call.expression;
    if (!ts.isPropertyAccessExpression(callee)) return null;
    if (UI_RUNTIME_GLOBALS.test(callee.expression.getText())) return null;
    return isMainRuntimeFunction(checker.getTypeAtLocation(callee)) ? 'not-a-worklet' : null;
};

/** Checks a function that is used where the `Worklet` type is expected. */
const checkProvidedValue = (checker: ts.TypeChecker, node: ts.Node): WorkletRule | null => {
    const isCandidate =
        ts.isArrowFunction(node) ||
        ts.isFunctionExpression(node) ||
        ts.isPropertyAccessExpression(node) ||
        isVariableReference(node);
    const expectedType = isCandidate ? checker.getContextualType(node) : undefined;
    if (!expectedType || !hasWorkletBrand(expectedType)) return null;
    return isMainRuntimeFunction(checker.getTypeAtLocation(node)) ? 'not-a-worklet' : null;
};

/** Returns what would fail on a phone's UI runtime, although Jest and the browser accept it. */
export const findWorkletErrors = (
    checker: ts.TypeChecker,
    sourceFile: ts.SourceFile,
): WorkletError[] => {
    const errors: WorkletError[] = [];
    const addError = (rule: WorkletRule | null, node: ts.Node): void => {
        if (rule === null) return;
        const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
        const location = `${relative('.', sourceFile.fileName)}:${line + 1}`;
        errors.push({ rule, location, code: node.getText() });
    };

    visitValueNodes(sourceFile, (node) => {
        addError(checkProvidedValue(checker, node), node);
        if (!isWorklet(node) || isInWorklet(node.parent)) return;

        visitValueNodes(node, (inner) => {
            if (isVariableReference(inner)) addError(checkReference(checker, node, inner), inner);
            if (ts.isCallExpression(inner)) {
                addError(checkMethodCall(checker, inner), inner.expression);
            }
        });
    });
    return errors;
};
