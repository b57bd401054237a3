import {type ReactElement, type ReactNode, useMemo} from 'react';
import {createServices} from '@/services/createServices';
import type {AppDependencies} from '@/types/AppDependencies';
import {DependenciesContext} from './DependenciesContext';

interface DependenciesProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function DependenciesProvider({
  dependencies,
  children,
}: DependenciesProviderProps): ReactElement {
  const value = useMemo(() => ({...dependencies, ...createServices(dependencies)}), [dependencies]);
  return <DependenciesContext value={value}>{children}</DependenciesContext>;
}
