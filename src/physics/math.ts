export type Vector = { readonly x: number; readonly y: number };

export function clampValue(value: number, minimum: number, maximum: number): number {
  if (value < minimum) return minimum;
  return value > maximum ? maximum : value;
}
