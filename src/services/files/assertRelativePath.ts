/** Segments of letters, digits, `_`, `-` and `.`. None starts with a dot, which excludes `..`. */
const RELATIVE_PATH_PATTERN = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

/** Paths also arrive in synced records, so they are checked before they reach the file system. */
export function assertRelativePath(path: string): void {
  if (!RELATIVE_PATH_PATTERN.test(path)) {
    throw new RangeError(`path "${path}" is not a relative path inside app storage`);
  }
}
