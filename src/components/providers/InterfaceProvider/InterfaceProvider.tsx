import {useColorScheme} from 'nativewind';
import type {ReactElement, ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Palette} from '@/components/blocks/Palette/Palette';
import {PortalHost} from '@/components/blocks/Portal/PortalHost';
import {ConfirmationProvider} from '@/components/providers/ConfirmationProvider/ConfirmationProvider';
import {FormatterProvider} from '@/components/providers/FormatterProvider/FormatterProvider';
import {ToastProvider} from '@/components/providers/ToastProvider/ToastProvider';

/**
 * Everything that the blocks need, apart from i18next. Sheets render here, so the providers that
 * their content reads (translations, services, queries) must be ancestors of this one.
 */
export function InterfaceProvider({children}: {children: ReactNode}): ReactElement {
  const {colorScheme} = useColorScheme();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Palette scheme={colorScheme === 'dark' ? 'dark' : 'light'}>
            <FormatterProvider>
              <ToastProvider>
                {/* Two hosts: a screen's sheet can request a confirmation, which opens above it. */}
                <PortalHost>
                  <ConfirmationProvider>
                    <PortalHost>{children}</PortalHost>
                  </ConfirmationProvider>
                </PortalHost>
              </ToastProvider>
            </FormatterProvider>
          </Palette>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
