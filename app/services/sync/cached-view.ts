/** Sets the value of `key`, or removes it when `value` is null or undefined. */
type SetValue<Value> = (key: string, value: Value | null | undefined) => void;

/** A keyed collection that is rebuilt on the first read after `invalidate`. */
export class CachedView<Value> {
  private valuesByKey: Map<string, Value> | null = null;
  private values: readonly Value[] = [];

  constructor(
    private readonly populate: (setValue: SetValue<Value>) => void,
    private readonly compareValues?: (first: Value, second: Value) => number,
  ) {}

  invalidate(): void {
    this.valuesByKey = null;
  }

  get(key: string): Value | undefined {
    return (this.valuesByKey ?? this.rebuild()).get(key);
  }

  /** Returns the same array for as long as its elements are the same. */
  list(): readonly Value[] {
    if (!this.valuesByKey) this.rebuild();
    return this.values;
  }

  private rebuild(): Map<string, Value> {
    const valuesByKey = new Map<string, Value>();
    this.populate((key, value) => (value == null ? valuesByKey.delete(key) : valuesByKey.set(key, value)));
    const values = Array.from(valuesByKey.values());
    if (this.compareValues) values.sort(this.compareValues);
    if (values.length !== this.values.length || values.some((value, index) => value !== this.values[index])) {
      this.values = values;
    }
    return (this.valuesByKey = valuesByKey);
  }
}
