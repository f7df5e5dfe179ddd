import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/ServicesContext';
import { engineFor } from './engine';

interface Props {
  services: Services;
  children: ReactNode;
}

export function EngineProvider({ services, children }: Props): ReactNode {
  return (
    <ServicesContext value={services}>
      <Provider store={engineFor(services).store}>{children}</Provider>
    </ServicesContext>
  );
}
