/** Emitted once after each commit that changes what a screen can show. A settings change has no ids. */
export interface ChangeEvent {
  surveyIds: readonly string[];
  observationIds: readonly string[];
}

type ChangeListener = (event: ChangeEvent) => void;

export interface ChangeEvents {
  emit(event: ChangeEvent): void;
  /** Returns a function that unsubscribes `listener`. */
  subscribe(listener: ChangeListener): () => void;
}

export function createChangeEvents(): ChangeEvents {
  const listeners = new Set<ChangeListener>();
  return {
    emit(event) {
      listeners.forEach((listener) => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
