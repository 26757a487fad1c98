import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { causeOf } from '../tasks/notices';
import { startServices, type Services } from '../tasks/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider above it.');
  return services;
}

interface Props {
  /** Shown in place of the app when it cannot start. */
  renderFailure(cause: string, retry: () => void): ReactNode;
  children: ReactNode;
}

export function ServicesProvider({ renderFailure, children }: Props) {
  const [services, setServices] = useState<Services | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    if (failure === null) startServices().then(setServices, error => setFailure(causeOf(error)));
  }, [failure]);

  if (failure !== null) return renderFailure(failure, () => setFailure(null));
  return services && <ServicesContext value={services}>{children}</ServicesContext>;
}
