import AsyncStorage from '@react-native-async-storage/async-storage';
import {attempt, omitBy} from 'es-toolkit';
import {atom, type WritableAtom} from 'jotai';
import {z} from 'zod';

const STORAGE_KEY = 'sillage.settings';

/** `member.` values are erased when the signed-in member changes; `device.` values stay. */
type StoredKey = `device.${string}` | `member.${string}`;

const storedValuesSchema = z.record(z.string(), z.unknown()).catch({});
type StoredValues = z.infer<typeof storedValuesSchema>;

const valuesAtom = atom<StoredValues>({});

const saveValuesAtom = atom(null, (_get, set, values: StoredValues) => {
  set(valuesAtom, values);
  void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(values));
});

/** Runs before the first screen, so that every stored atom is synchronous. */
export const loadStoredValuesAtom = atom(null, async (_get, set) => {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  const [, values] = attempt((): unknown => JSON.parse(json ?? '{}'));
  set(valuesAtom, storedValuesSchema.parse(values));
});

export const eraseMemberValuesAtom = atom(null, (get, set) => {
  set(
    saveValuesAtom,
    omitBy(get(valuesAtom), (_value, key) => key.startsWith('member.')),
  );
});

/** An atom that survives a restart. A stored value that fails `schema` gives `defaultValue`. */
export function createStoredAtom<Value>(
  key: StoredKey,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): WritableAtom<Value, [Value], void> {
  const rawValueAtom = atom((get) => get(valuesAtom)[key]);
  return atom(
    (get) => schema.catch(defaultValue).parse(get(rawValueAtom)),
    (get, set, value: Value) => set(saveValuesAtom, {...get(valuesAtom), [key]: value}),
  );
}
