/** Unique, not secret: Hermes has no `crypto`, and these ids only tell a user's own acts apart. */
export function newId(): string {
  const random = (): string => Math.random().toString(36).slice(2, 10);
  return Date.now().toString(36) + random() + random();
}
