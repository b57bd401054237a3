import {groupBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {Pressable, View, type ViewProps} from 'react-native';

import type {MapViewProps} from '@/adapters/map/MapView';

/**
 * A map for screen tests. Its elements are labelled `Pin ID` (stacked pins: `Pin ID, ID`),
 * `Bubble ID: COUNT`, `Circle RADIUS km`, `Member position`, `Map camera` and `Map background`.
 * Each element's accessibility value is the JSON of what it draws.
 * To pan, call `fireEvent(screen.getByLabelText('Map camera'), 'panEnd', {centre, zoom})`.
 */
export function FakeMapView(props: MapViewProps): ReactElement {
  const {camera, pins = [], bubbles = [], circle, memberPosition, selectedPinId} = props;
  const pinStacks = Object.values(groupBy(pins, ({point}) => `${point.lat},${point.lon}`));

  return (
    <View accessibilityLabel={props.accessibilityLabel}>
      <View {...getElementProps('Map camera', camera)} />
      <Pressable accessibilityLabel="Map background" onPress={() => props.onBackgroundPress?.()} />
      {circle && <View {...getElementProps(`Circle ${circle.radiusKm} km`, circle)} />}
      {memberPosition && <View {...getElementProps('Member position', memberPosition)} />}
      {pinStacks.map((stack) => {
        const pinIds = stack.map((pin) => pin.id);
        return (
          <Pressable
            key={pinIds.join()}
            {...getElementProps(`Pin ${pinIds.join(', ')}`, stack)}
            accessibilityRole="button"
            accessibilityState={{selected: pinIds.some((pinId) => pinId === selectedPinId)}}
            onPress={() => props.onPinsPress?.(pinIds)}
          />
        );
      })}
      {bubbles.map((bubble) => (
        <Pressable
          key={bubble.id}
          {...getElementProps(`Bubble ${bubble.id}: ${bubble.count}`, bubble)}
          accessibilityRole="button"
          onPress={() => props.onBubblePress?.(bubble.id)}
        />
      ))}
    </View>
  );
}

function getElementProps(label: string, value: object): ViewProps {
  return {
    accessible: true,
    accessibilityLabel: label,
    accessibilityValue: {text: JSON.stringify(value)},
  };
}
