import {createContext} from 'react';
import type {Formatter} from '@/hooks/useFormatter';

export const FormatterContext = createContext<Formatter | null>(null);
