import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const storage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  // On a full disk the value lives on in memory, and the next change writes it again.
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(console.warn),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/** A store that outlives the app. Start-up reads it back before the first screen. */
export function keptStore<T extends object>(name: string, initial: T) {
  return create<T>()(
    persist(() => initial, {
      name: `kadebook.${name}`,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
