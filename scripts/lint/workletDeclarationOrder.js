/** The Babel plugin makes worklets of the functions passed to these, without a directive. */
const WORKLET_CALLEE_PATTERN =
  /^(useAnimated\w+|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat)|scheduleOnUI|on(Begin|Start|Update|Change|End|Finalize|Touches\w+))$/;

function isWorklet(node) {
  if (!node?.type.includes('Function')) {
    return false;
  }
  const { callee } = node.parent;
  return (
    node.body?.body?.[0]?.directive === 'worklet' ||
    WORKLET_CALLEE_PATTERN.test(callee?.name ?? callee?.property?.name ?? '')
  );
}

/** Returns the functions that contain `reference` but not its declaration, innermost first. */
function listEnclosingFunctions({ from, resolved }) {
  const functions = [];
  for (let scope = from; scope !== resolved.scope; scope = scope.upper) {
    if (scope.type === 'function') {
      functions.push(scope.block);
    }
  }
  return functions;
}

function isReadBeforeDeclaration(reference) {
  const definition = reference.resolved?.defs[0];
  if (!definition || reference.isTypeReference) {
    return false;
  }
  if (reference.identifier.range[0] >= definition.name.range[0]) {
    return false;
  }
  return isWorklet(listEnclosingFunctions(reference).at(-1) ?? definition.node);
}

/**
 * A worklet copies the variables that it uses when it is created, and its declaration is not
 * hoisted. `no-use-before-define` would also reject a style sheet below its component.
 */
const workletDeclarationOrder = {
  meta: {
    type: 'problem',
    messages: {
      undeclared: 'Declare {{name}} first. Worklets are not hoisted, and capture values at once.',
    },
  },
  create: (context) => ({
    'Program:exit'() {
      const references = context.sourceCode.scopeManager.scopes.flatMap(
        (scope) => scope.references,
      );
      for (const { identifier } of references.filter(isReadBeforeDeclaration)) {
        context.report({
          node: identifier,
          messageId: 'undeclared',
          data: { name: identifier.name },
        });
      }
    },
  }),
};

module.exports = { workletDeclarationOrder };
