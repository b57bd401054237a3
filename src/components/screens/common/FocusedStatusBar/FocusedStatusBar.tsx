import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import type {ReactElement} from 'react';

/** A covered screen stays mounted, so it sets the status bar's style only while focused. */
export function FocusedStatusBar({style}: {style: 'light' | 'dark'}): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
