import {MEETING_AREA_RADIUS_KM} from '@sillage/domain/geo/meetingArea';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColorScheme} from '@/hooks/useColorScheme';
import {useDependencies} from '@/hooks/useDependencies';
import type {ActivityView} from '../ActivityView';

/** Below the status bar. */
export const MAP_HEIGHT = 210;
/** The part of the map that the content's rounded top covers. */
export const MAP_OVERLAP = 22;
const ZOOM = 12;

export function MeetingMap({view: {activity, details}}: {view: ActivityView}): ReactElement {
  const {t} = useTranslation();
  const {MapView} = useDependencies();
  const colorScheme = useColorScheme();
  const insets = useSafeAreaInsets();
  const centre = details
    ? {lat: details.meetLat, lon: details.meetLon}
    : {lat: activity.areaLat, lon: activity.areaLon};

  return (
    <View className="bg-field" style={{height: insets.top + MAP_HEIGHT}}>
      <MapView
        accessibilityLabel={t(details ? 'activity.meeting.pointMap' : 'activity.meeting.areaMap')}
        colorScheme={colorScheme}
        camera={{centre, zoom: ZOOM}}
        padding={{top: insets.top + MAP_OVERLAP, bottom: MAP_OVERLAP}}
        isInteractive={false}
        circle={details ? null : {centre, radiusKm: MEETING_AREA_RADIUS_KM, kind: 'meetingArea'}}
        pins={details ? [{id: activity.id, point: centre, sport: activity.sport}] : []}
        selectedPinId={details ? activity.id : null}
      />
    </View>
  );
}
