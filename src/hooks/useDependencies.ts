import {useContext} from 'react';
import {
  DependenciesContext,
  type ScreenDependencies,
} from '@/components/providers/DependenciesProvider/DependenciesContext';

export function useDependencies(): ScreenDependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies requires a DependenciesProvider ancestor');
  }
  return dependencies;
}
