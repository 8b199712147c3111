/** Data that keeps arriving. Calling it starts listening, and returns the way to stop. */
export type Source<T> = (
  onData: (data: T) => void,
  onError: (error: unknown) => void,
) => () => void;

export function mapSource<T, U>(source: Source<T>, map: (data: T) => U): Source<U> {
  return (onData, onError) => source(data => onData(map(data)), onError);
}

/** Gives the latest of each source, once all have answered. */
export function allSources<T>(sources: Source<T>[]): Source<T[]> {
  return (onData, onError) => {
    const latest: T[] = [];
    const answered = new Set<number>();
    const stops = sources.map((source, index) =>
      source(data => {
        latest[index] = data;
        if (answered.add(index).size === sources.length) onData([...latest]);
      }, onError),
    );
    if (sources.length === 0) onData([]);
    return () => stops.forEach(stop => stop());
  };
}
