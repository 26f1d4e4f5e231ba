import { createContext } from 'react';
import type { DeviceServices } from '../services/DeviceServices';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<DeviceServices | undefined>(
  undefined,
);

export function useServices(): DeviceServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
