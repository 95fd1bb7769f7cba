import type { AuthState } from '@/context/authStore';
import { useRuntime } from '@/hooks/useRuntime';
import { useStore } from '@/hooks/useStore';

export const useAuth = (): AuthState => useStore(useRuntime().auth);
