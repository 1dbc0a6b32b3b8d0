import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { openLocalStore } from './localStore';

const counterEntry = { key: 'counter.v1', schema: z.number(), defaultValue: 0 };

describe('LocalStore', () => {
  it('returns a value that was stored before a restart', async () => {
    await (await openLocalStore()).updateValue(counterEntry, () => 7);

    const store = await openLocalStore();

    expect(store.getValue(counterEntry)).toBe(7);
  });

  it('applies concurrent updates in order', async () => {
    const store = await openLocalStore();

    await Promise.all([
      store.updateValue(counterEntry, (count) => count + 1),
      store.updateValue(counterEntry, (count) => count * 10),
    ]);

    expect(store.getValue(counterEntry)).toBe(10);
  });

  it('keeps the previous value when a write fails', async () => {
    const store = await openLocalStore();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    await expect(store.updateValue(counterEntry, () => 7)).rejects.toThrow('disk full');

    expect(store.getValue(counterEntry)).toBe(0);
  });

  it('returns the default value for text that is not JSON', async () => {
    await AsyncStorage.setItem(counterEntry.key, '{');

    expect((await openLocalStore()).getValue(counterEntry)).toBe(0);
  });
});
