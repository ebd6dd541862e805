import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { AppServices } from './createServices';
import { useWatched } from './hooks/useWatched';
import type { Services } from './types';

const ServicesContext = createContext<Services | null>(null);

interface Props {
  services: AppServices;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: Props): ReactElement {
  useEffect(() => services.session.start(), [services]);
  return (
    <ServicesContext value={useWatched(services.current)}>
      <QueryClientProvider client={services.queryClient}>
        {children}
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('ServicesProvider is missing');
  return services;
}
