export type IdGenerator = {
  /** Returns a new version 4 UUID. */
  generateId(): string;
};
