import {Provider as JotaiProvider} from 'jotai';
import type {ReactElement, ReactNode} from 'react';
import type {AppDependencies} from '@/types/AppDependencies';
import {DependenciesProvider} from '../DependenciesProvider/DependenciesProvider';
import {InterfaceProvider} from '../InterfaceProvider/InterfaceProvider';
import {PreferencesProvider} from '../PreferencesProvider/PreferencesProvider';
import {QueryProvider} from '../QueryProvider/QueryProvider';
import {SessionProvider} from '../SessionProvider/SessionProvider';

interface AppProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function AppProviders({dependencies, children}: AppProvidersProps): ReactElement {
  return (
    <JotaiProvider>
      <DependenciesProvider dependencies={dependencies}>
        <SessionProvider>
          <PreferencesProvider>
            <QueryProvider>
              <InterfaceProvider>{children}</InterfaceProvider>
            </QueryProvider>
          </PreferencesProvider>
        </SessionProvider>
      </DependenciesProvider>
    </JotaiProvider>
  );
}
