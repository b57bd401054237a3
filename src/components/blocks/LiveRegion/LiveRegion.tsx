import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, Platform, View, type ViewProps} from 'react-native';

interface LiveRegionProps extends ViewProps {
  /** The text of `children`, for iOS, which has no live regions. */
  announcement: string | undefined;
}

/** A view that screen readers read out when it appears or changes. */
export function LiveRegion({announcement, ...props}: LiveRegionProps): ReactElement {
  useEffect(() => {
    if (announcement && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);

  return <View aria-live="polite" {...props} />;
}
