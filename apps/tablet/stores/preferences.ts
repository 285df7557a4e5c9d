import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Small choices that belong to the tablet, whoever is signed in. Losing them loses no work. */
interface Preferences {
  serverAddress: string;
  lastEmail: string;
  padMode: "grid" | "list";
  diaryOn: boolean;
  /** The calendar that took the last event. */
  calendarId: string;
}

const defaults: Preferences = {
  serverAddress: "",
  lastEmail: "",
  padMode: "grid",
  diaryOn: false,
  calendarId: "",
};

const usePreferences = create(
  persist(() => defaults, {
    name: "preferences",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const loadPreferences = async (): Promise<void> => usePreferences.persist.rehydrate();

export const getPreferences = (): Preferences => usePreferences.getState();

export const setPreferences = (changes: Partial<Preferences>): void =>
  void usePreferences.setState(changes);

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  return [usePreferences((all) => all[key]), (value) => setPreferences({ [key]: value })];
}
