import {act, render} from '@testing-library/react-native';
import type {ReactElement, ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {InterfaceProvider} from '@/components/providers/InterfaceProvider/InterfaceProvider';
import {createI18n} from '@/i18n/createI18n';

const i18n = createI18n('en');

function Providers({children}: {children: ReactNode}): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <InterfaceProvider>{children}</InterfaceProvider>
    </I18nextProvider>
  );
}

/** Renders a component that needs no service, and waits for its icon font to load. */
export async function renderBlock(element: ReactElement): Promise<void> {
  render(element, {wrapper: Providers});
  await act(() => Promise.resolve());
}
