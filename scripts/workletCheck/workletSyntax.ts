import ts from 'typescript';

/** The Babel plugin turns the inline function arguments of these calls into worklets. */
const IMPLICIT_WORKLET_CALLEES =
    /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|use(Tap|Pan|Pinch|Rotation|Fling|LongPress|Native|Manual|Hover)Gesture|with(Timing|Spring|Decay|Repeat)|(run|schedule)OnUI(Sync|Async)?)$/;

export const hasBody = (node: ts.Node): node is ts.FunctionLikeDeclaration =>
    ts.isFunctionLike(node) && 'body' in node && node.body !== undefined;

const hasDirective = ({ body }: ts.FunctionLikeDeclaration): boolean => {
    const statement = body && ts.isBlock(body) ? body.statements[0] : undefined;
    return (
        statement !== undefined &&
        ts.isExpressionStatement(statement) &&
        ts.isStringLiteral(statement.expression) &&
        statement.expression.text === 'worklet'
    );
};

const isImplicitWorklet = (node: ts.Node): boolean => {
    const member = ts.isPropertyAssignment(node.parent) ? node.parent : node;
    const config = ts.isObjectLiteralExpression(member.parent) ? member.parent : null;
    if (config?.properties.some((property) => property.getText() === 'runOnJS: true')) return false;

    const call = (config ?? node).parent;
    return ts.isCallExpression(call) && IMPLICIT_WORKLET_CALLEES.test(call.expression.getText());
};

export const isWorklet = (node: ts.Node): node is ts.FunctionLikeDeclaration =>
    hasBody(node) && (hasDirective(node) || isImplicitWorklet(node));

/** Returns true when `node` is a worklet or part of one. */
export const isInWorklet = (node: ts.Node): boolean => !!ts.findAncestor(node, isWorklet);

export const containsNode = (outer: ts.Node, inner: ts.Node): boolean =>
    !!ts.findAncestor(inner, (ancestor) => ancestor === outer);

/** Returns true for the function that a worklet hands to the JavaScript thread. */
export const isScheduledFunction = (node: ts.Node): boolean =>
    ts.isCallExpression(node.parent) &&
    node.parent.arguments[0] === node &&
    /^(scheduleOnRN|runOnJS)$/.test(node.parent.expression.getText());

/** Visits `node` and its descendants, except types. */
export const visitValueNodes = (node: ts.Node, visit: (descendant: ts.Node) => void): void => {
    if (ts.isTypeNode(node)) return;
    visit(node);
    node.forEachChild((child) => visitValueNodes(child, visit));
};

/** Returns true for an identifier that reads a variable, as opposed to naming something. */
export const isVariableReference = (node: ts.Node): node is ts.Identifier => {
    if (!ts.isIdentifier(node)) return false;
    const { parent } = node;
    if (ts.isShorthandPropertyAssignment(parent)) return true;
    if (ts.isBindingElement(parent) && parent.propertyName === node) return false;
    return !('name' in parent && parent.name === node);
};
