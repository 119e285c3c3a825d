/**
 * A cache bounded by total weight. It has two generations and evicts the older one whole, which
 * approximates LRU at the cost of one `Map` lookup for a hit.
 */
export class Memo<Key, Value> {
  private current = new Map<Key, Value>();
  private previous = new Map<Key, Value>();
  private currentWeight = 0;

  constructor(
    private readonly maxWeight: number,
    private readonly getWeight: (value: Value) => number = () => 1,
  ) {}

  get(key: Key, computeValue: (key: Key) => Value): Value {
    let value = this.current.get(key);
    if (value !== undefined) return value;
    value = this.previous.get(key);
    if (value === undefined) value = computeValue(key);

    const weight = this.getWeight(value);
    if (this.currentWeight + weight > this.maxWeight / 2) {
      this.previous = this.current;
      this.current = new Map();
      this.currentWeight = 0;
    }
    this.current.set(key, value);
    this.currentWeight += weight;
    return value;
  }
}

/** A `Memo` whose keys belong to scopes. All scopes share `maxWeight`, and entries are collected with their scope. */
export class ScopedMemo<Key, Value extends object> {
  private current = new WeakMap<object, Map<Key, Value>>();
  private previous = new WeakMap<object, Map<Key, Value>>();
  private currentWeight = 0;

  constructor(
    private readonly maxWeight: number,
    private readonly getWeight: (value: Value) => number,
  ) {}

  get(scope: object, key: Key, computeValue: (key: Key) => Value): Value {
    const cached = this.current.get(scope)?.get(key);
    if (cached) return cached;
    const value = this.previous.get(scope)?.get(key) ?? computeValue(key);

    const weight = this.getWeight(value);
    if (this.currentWeight + weight > this.maxWeight / 2) {
      this.previous = this.current;
      this.current = new WeakMap();
      this.currentWeight = 0;
    }
    const entries = this.current.get(scope) ?? new Map<Key, Value>();
    this.current.set(scope, entries.set(key, value));
    this.currentWeight += weight;
    return value;
  }
}
