import type { AppRuntime } from '@/context/appRuntime';
import { RuntimeContext } from '@/context/RuntimeContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';

export const useRuntime = (): AppRuntime => useRequiredContext(RuntimeContext);
