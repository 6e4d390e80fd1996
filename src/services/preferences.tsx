import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useCallback,
  useEffect,
  useState,
} from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

const STORAGE_KEY = 'preferences';

/** A JSON value stored on the phone. Signing out resets the preferences whose scope is "user". */
export interface Preference<Value> {
  key: string;
  scope: 'device' | 'user';
  defaultValue: Value;
}

export type StoredPreferences = Record<Preference<unknown>['scope'], Record<string, unknown>>;

export const emptyPreferences: StoredPreferences = { device: {}, user: {} };

const PreferencesContext = createContext<
  [StoredPreferences, Dispatch<SetStateAction<StoredPreferences>>] | null
>(null);

export async function loadPreferences(): Promise<StoredPreferences> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as StoredPreferences) : emptyPreferences;
}

interface Props {
  initialPreferences: StoredPreferences;
  children: ReactNode;
}

export function PreferencesProvider({ initialPreferences, children }: Props): ReactElement {
  const state = useState(initialPreferences);
  const [preferences] = state;
  useEffect(() => {
    void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
  }, [preferences]);
  return <PreferencesContext value={state}>{children}</PreferencesContext>;
}

export function usePreference<Value>({
  key,
  scope,
  defaultValue,
}: Preference<Value>): [Value, (value: Value) => void] {
  const [preferences, setPreferences] = useRequiredContext(PreferencesContext, 'PreferencesProvider');
  const setValue = useCallback(
    (value: Value) =>
      setPreferences((current) => ({ ...current, [scope]: { ...current[scope], [key]: value } })),
    [key, scope, setPreferences],
  );
  return [(preferences[scope][key] as Value | undefined) ?? defaultValue, setValue];
}

export function useResetUserPreferences(): () => void {
  const [, setPreferences] = useRequiredContext(PreferencesContext, 'PreferencesProvider');
  return useCallback(() => setPreferences((current) => ({ ...current, user: {} })), [setPreferences]);
}
