export interface Observer<Value> {
  next: (value: Value) => void;
  error: (error: Error) => void;
}

export type Unsubscribe = () => void;
