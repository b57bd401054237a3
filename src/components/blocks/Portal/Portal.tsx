import {useContext, useId, useLayoutEffect, type ReactNode} from 'react';
import {PortalContext} from './PortalContext';

/**
 * Renders `children` in the nearest PortalHost, before the next frame. The portal of
 * BottomSheetModal updates later, which makes a controlled text input drop keystrokes.
 */
export function Portal({children}: {children: ReactNode}): null {
  const id = useId();
  const setContent = useContext(PortalContext);
  if (!setContent) {
    throw new Error('Portal requires a PortalHost ancestor');
  }

  useLayoutEffect(() => setContent(id, children), [setContent, id, children]);
  useLayoutEffect(() => () => setContent(id, null), [setContent, id]);
  return null;
}
