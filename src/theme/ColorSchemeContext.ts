import {createContext} from 'react';
import type {ColorScheme} from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');
