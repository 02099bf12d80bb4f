import { Skia } from '@shopify/react-native-skia';
import { isSharedValue } from 'react-native-reanimated';
import { isWorkletFunction, scheduleOnRN, type WorkletFunction } from 'react-native-worklets';

type NamedValue = [name: string, value: unknown];

/** Values that a device shares with the UI runtime, although their Jest versions look unshareable. */
function isShareableOnDevice(value: object): boolean {
  const isSkiaHostObject = value === Skia || 'CanvasKit' in value;
  const isBuiltIn = ArrayBuffer.isView(value) || value instanceof RegExp;
  return isSkiaHostObject || isBuiltIn || value === scheduleOnRN;
}

function isPlainObject(value: object): boolean {
  const prototype: unknown = Object.getPrototypeOf(value);
  // Compares structure, not identity, because each Jest realm has its own `Object.prototype`.
  return prototype === null || Object.getPrototypeOf(prototype) === null;
}

/** Omits the callbacks passed to `scheduleOnRN`, which run on the JavaScript thread. */
function listCapturedValues(worklet: WorkletFunction): NamedValue[] {
  const code = worklet.__initData?.code ?? '';
  return Object.entries(worklet.__closure).filter(
    ([name]) => !new RegExp(`scheduleOnRN\\(${name}[,)]`).test(code),
  );
}

/** Returns the values that `value` contains, or null when the UI runtime cannot use it. */
function listChildValues(value: object): NamedValue[] | null {
  if (typeof value === 'function') {
    return isWorkletFunction(value) ? listCapturedValues(value) : null;
  }
  if (isSharedValue(value)) {
    return [['value', value.get()]];
  }
  if (value instanceof Map || value instanceof Set) {
    return Object.entries([...value]);
  }
  return Array.isArray(value) || isPlainObject(value) ? Object.entries(value) : null;
}

/**
 * Describes each value reachable from `root` (a worklet, or data passed to one) that would throw on
 * a device's UI runtime: a function that is not a worklet, or a class instance. Jest and browsers
 * skip worklet serialization, so neither reports these.
 */
export function findWorkletViolations(root: unknown): string[] {
  const visitedValues = new Set<object>();

  function visitValue(value: unknown, path: string): string[] {
    const isReference =
      typeof value === 'function' || (typeof value === 'object' && value !== null);
    if (!isReference || visitedValues.has(value) || isShareableOnDevice(value)) {
      return [];
    }
    visitedValues.add(value);
    const childValues = listChildValues(value);
    if (childValues) {
      return childValues.flatMap(([name, child]) => visitValue(child, `${path}.${name}`));
    }
    return typeof value === 'function'
      ? [`${path} is not a worklet`]
      : [`${path} is an instance of ${value.constructor.name}`];
  }

  return visitValue(root, 'root');
}
