/** Remembers results up to a total weight, and forgets the oldest first. */
export class Memo<Key, Value> {
  private readonly values = new Map<Key, Value>();
  private weight = 0;

  constructor(
    private readonly maxWeight: number,
    private readonly weigh: (value: Value) => number = () => 1,
  ) {}

  get(key: Key, make: (key: Key) => Value): Value {
    const known = this.values.get(key);
    if (known !== undefined) return known;
    const value = make(key);
    this.weight += this.weigh(value);
    if (this.weight > this.maxWeight) this.forgetHalf();
    this.values.set(key, value);
    return value;
  }

  // Finding a Map's oldest key gets slower with each deletion, so they go in batches.
  private forgetHalf(): void {
    for (const [key, value] of this.values) {
      if (this.weight <= this.maxWeight / 2) return;
      this.values.delete(key);
      this.weight -= this.weigh(value);
    }
  }
}
