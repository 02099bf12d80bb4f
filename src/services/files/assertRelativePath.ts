import { relativePathSchema } from '@/domain/records';

export function assertRelativePath(path: string): void {
  if (!relativePathSchema.safeParse(path).success) {
    throw new RangeError(`path "${path}" is not a relative path inside app storage`);
  }
}
