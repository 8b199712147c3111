/** Data that keeps arriving. Calling it starts listening, and returns the way to stop. */
export type Source<T> = (
  onData: (data: T) => void,
  onError: (error: unknown) => void,
  /** Part of a long first answer has arrived. */
  onProgress?: () => void,
) => () => void;

export function mapSource<T, U>(source: Source<T>, map: (data: T) => U): Source<U> {
  return (onData, ...others) => source(data => onData(map(data)), ...others);
}

/** A source that takes a moment to make. */
export function awaitedSource<T>(make: () => Promise<Source<T>>): Source<T> {
  return (onData, onError, onProgress) => {
    let stopped = false;
    let stop: (() => void) | undefined;
    make()
      .then(source => (stop = stopped ? undefined : source(onData, onError, onProgress)))
      .catch(onError);
    return () => {
      stopped = true;
      stop?.();
    };
  };
}

/** Listens until the first answer. */
export function firstOf<T>(source: Source<T>): Promise<T> {
  let stop: () => void;
  return new Promise<T>((resolve, reject) => {
    stop = source(resolve, reject);
  }).finally(() => stop());
}

/** Gives the latest of each source, once all have answered. */
export function allSources<T>(sources: Source<T>[]): Source<T[]> {
  return (onData, ...others) => {
    const latest: T[] = [];
    const answered = new Set<number>();
    const stops = sources.map((source, index) =>
      source(
        data => {
          latest[index] = data;
          if (answered.add(index).size === sources.length) onData([...latest]);
        },
        ...others,
      ),
    );
    if (sources.length === 0) onData([]);
    return () => stops.forEach(stop => stop());
  };
}
