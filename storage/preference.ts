import AsyncStorage from '@react-native-async-storage/async-storage';

/** One small record in AsyncStorage. Fields that a stored record lacks take their defaults. */
export function preference<Value extends object>(key: string, version: number) {
  return {
    async load(defaults: Value): Promise<Value> {
      const stored = await AsyncStorage.getItem(key);
      return stored === null ? defaults : { ...defaults, ...JSON.parse(stored).value };
    },
    save: (value: Value) => AsyncStorage.setItem(key, JSON.stringify({ version, value })),
  };
}
