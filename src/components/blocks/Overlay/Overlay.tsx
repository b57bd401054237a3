import type {ReactElement, ReactNode} from 'react';
import {Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

interface OverlayProps {
  /** Hides the rest of the window from VoiceOver. */
  isModal: boolean;
  children: ReactNode;
}

/** iOS presents native modals above the root view, so overlays attach to the window instead. */
export function Overlay({isModal, children}: OverlayProps): ReactElement {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {children}
    </FullWindowOverlay>
  ) : (
    <>{children}</>
  );
}
