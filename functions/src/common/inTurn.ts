const lastInLine = new Map<string, Promise<unknown>>();

/** Runs `work` once all earlier work of the same line in this process has ended. */
export async function inTurn<T>(line: string, work: () => Promise<T>): Promise<T> {
  const turn = lastInLine.get(line)?.then(work, work) ?? work();
  lastInLine.set(line, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(line) === turn) lastInLine.delete(line);
  }
}
