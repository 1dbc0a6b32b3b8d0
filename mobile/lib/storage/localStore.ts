import AsyncStorage from '@react-native-async-storage/async-storage';
import attempt from 'lodash/attempt';
import type { z } from 'zod';

import { createEmitter, type Unsubscribe } from '@/lib/emitter';

export interface StoreEntry<Value> {
  /** Ends in the format's version. A new format takes a new key, so it never overwrites the old. */
  key: `${string}.v${number}`;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export interface LocalStore {
  getValue: <Value>(entry: StoreEntry<Value>) => Value;
  /**
   * Replaces the value with `update(value)`. Updates run one at a time, and the new value is
   * visible only once it is stored: a failed write rejects and changes nothing.
   */
  updateValue: <Value>(
    entry: StoreEntry<Value>,
    update: (value: Value) => NoInfer<Value>,
  ) => Promise<void>;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** Reads the phone's storage once, so that screens can read it synchronously. */
export async function openLocalStore(): Promise<LocalStore> {
  const storedTexts = new Map(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  const values = new Map<string, unknown>();
  const changes = createEmitter();
  let lastWrite: Promise<unknown> = Promise.resolve();

  function getValue<Value>({ key, schema, defaultValue }: StoreEntry<Value>): Value {
    if (!values.has(key)) {
      const text = storedTexts.get(key);
      values.set(
        key,
        text ? schema.catch(defaultValue).parse(attempt(JSON.parse, text)) : defaultValue,
      );
    }
    return values.get(key) as Value;
  }

  function updateValue<Value>(
    entry: StoreEntry<Value>,
    update: (value: Value) => Value,
  ): Promise<void> {
    const write = lastWrite.then(async () => {
      const value = update(getValue(entry));
      await AsyncStorage.setItem(entry.key, JSON.stringify(value));
      values.set(entry.key, value);
      changes.emit();
    });
    lastWrite = Promise.allSettled([write]);
    return write;
  }

  return { getValue, updateValue, subscribe: changes.subscribe };
}
