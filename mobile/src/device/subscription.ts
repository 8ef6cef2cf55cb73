/** Starts calling the listener, and gives back the function that stops it. */
export type Subscribe<Value> = (listener: (value: Value) => void) => () => void;
