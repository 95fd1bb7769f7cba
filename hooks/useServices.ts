import { ServicesContext } from '@/context/ServicesContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { DeviceServices } from '@/services/types';

export const useServices = (): DeviceServices => useRequiredContext(ServicesContext);
