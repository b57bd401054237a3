import {Fragment, useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {PortalContext, type SetPortalContent} from './PortalContext';

/** Draws portals above `children` in mount order. A portal hides `children` from TalkBack. */
export function PortalHost({children}: {children: ReactNode}): ReactElement {
  const [portals, setPortals] = useState<ReadonlyMap<string, ReactNode>>(new Map());

  const setContent = useCallback<SetPortalContent>((id, content) => {
    setPortals((current) => {
      const next = new Map(current);
      if (content === null) {
        next.delete(id);
      } else {
        next.set(id, content);
      }
      return next;
    });
  }, []);

  return (
    <PortalContext value={setContent}>
      <View
        collapsable={false}
        importantForAccessibility={portals.size > 0 ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
      {[...portals].map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </PortalContext>
  );
}
