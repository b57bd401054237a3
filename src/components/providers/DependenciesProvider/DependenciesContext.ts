import {createContext} from 'react';
import type {Services} from '@/services/createServices';
import type {AppDependencies} from '@/types/AppDependencies';

export type ScreenDependencies = Omit<AppDependencies, 'firebase'> & Services;

export const DependenciesContext = createContext<ScreenDependencies | null>(null);
