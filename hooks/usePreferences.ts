import type { Preferences } from '@/context/preferenceStore';
import { useRuntime } from '@/hooks/useRuntime';
import { useStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';

export const usePreferences = (): [Preferences, (changes: Partial<Preferences>) => void] => {
    const { preferences } = useRuntime();
    const { showError } = useToast();

    return [
        useStore(preferences),
        (changes) => void preferences.updatePreferences(changes).catch(showError),
    ];
};
