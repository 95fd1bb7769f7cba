import type { Preferences } from '@/context/preferenceStore';
import { useRuntime } from '@/hooks/useRuntime';
import { useStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';

export const usePreference = <Name extends keyof Preferences>(
    name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] => {
    const { preferences } = useRuntime();
    const { showError } = useToast();

    return [
        useStore(preferences, (state) => state[name]),
        (value) => void preferences.updatePreferences({ [name]: value }).catch(showError),
    ];
};
