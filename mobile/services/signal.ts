import type { Unsubscribe } from './Services';

interface Signal<Value> {
  emit: (value: Value) => void;
  subscribe: (handler: (value: Value) => void) => Unsubscribe;
}

export function createSignal<Value>(): Signal<Value> {
  const handlers = new Set<(value: Value) => void>();
  return {
    emit: (value) => handlers.forEach((handler) => handler(value)),
    subscribe(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
