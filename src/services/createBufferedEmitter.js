import { createEmitter } from './createEmitter';

/** An emitter that keeps the last value emitted without a listener for the next subscriber. */
export function createBufferedEmitter() {
  const emitter = createEmitter();
  let bufferedValues = [];
  return {
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      bufferedValues.splice(0).forEach((value) => listener(value));
      return unsubscribe;
    },
    emit(value) {
      if (emitter.hasListeners()) {
        emitter.emit(value);
      } else {
        bufferedValues = [value];
      }
    },
  };
}
