const STEPS_KEPT = 200;

export interface History<T> {
  past: T[];
  present: T;
  future: T[];
  /** What the last step was about. The next one about the same joins it, as typing should. */
  topic: string | null;
}

export function historyFrom<T>(present: T): History<T> {
  return { past: [], present, future: [], topic: null };
}

export function withStep<T>(history: History<T>, present: T, topic: string | null): History<T> {
  if (present === history.present) return history;
  const joins = topic !== null && topic === history.topic;
  const past = joins ? history.past : [...history.past, history.present].slice(-STEPS_KEPT);
  return { past, present, future: [], topic };
}

export function undone<T>(history: History<T>): History<T> {
  const present = history.past.at(-1);
  if (present === undefined) return history;
  const future = [history.present, ...history.future];
  return { past: history.past.slice(0, -1), present, future, topic: null };
}

export function redone<T>(history: History<T>): History<T> {
  const [present, ...future] = history.future;
  if (present === undefined) return history;
  return { past: [...history.past, history.present], present, future, topic: null };
}
