const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the 32-bit FNV-1a hash of the exact bits of every value. It also runs on Hermes. */
export function hashFrames(frames: readonly (readonly number[])[]): string {
  let hash = FNV_OFFSET_BASIS;
  for (const frame of frames) {
    for (const byte of new Uint8Array(new Float64Array(frame).buffer)) {
      hash = Math.imul(hash ^ byte, FNV_PRIME);
    }
  }
  return (hash >>> 0).toString(16);
}
