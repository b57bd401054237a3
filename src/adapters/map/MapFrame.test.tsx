import {act, render} from '@testing-library/react-native';

import {MapFrame, type MapRendererProps} from './MapFrame';
import type {MapViewProps} from './MapView';

const ANNECY = {lat: 45.9, lon: 6.13};
const LYON = {lat: 45.76, lon: 4.84};

function renderFrame(initialProps: Partial<MapViewProps> = {}) {
  let rendererProps: MapRendererProps;
  function Renderer(props: MapRendererProps) {
    rendererProps = props;
    return null;
  }
  function createFrame(props: Partial<MapViewProps>) {
    const camera = {centre: ANNECY, zoom: 10};
    return (
      <MapFrame
        accessibilityLabel="Map"
        colorScheme="light"
        camera={camera}
        Renderer={Renderer}
        {...props}
      />
    );
  }
  const {rerender} = render(createFrame(initialProps));
  return {
    getRendererProps: () => rendererProps,
    update: (props: Partial<MapViewProps>) => rerender(createFrame(props)),
  };
}

test('keeps the stop when camera is a new object with the same value', () => {
  const {getRendererProps, update} = renderFrame();
  const expectedStop = getRendererProps().stop;

  update({camera: {centre: {...ANNECY}, zoom: 10}});

  expect(getRendererProps().stop).toBe(expectedStop);
});

test('keeps the stop when only padding changes', () => {
  const {getRendererProps, update} = renderFrame();
  const expectedStop = getRendererProps().stop;

  update({padding: {bottom: 200}});

  expect(getRendererProps().stop).toBe(expectedStop);
});

test('issues a new stop when camera.revision changes', () => {
  const {getRendererProps, update} = renderFrame();
  const previousStop = getRendererProps().stop;

  update({camera: {centre: ANNECY, zoom: 10, revision: 1}});

  expect(getRendererProps().stop).not.toBe(previousStop);
});

test('starts from the panned position after colorScheme changes', () => {
  const {getRendererProps, update} = renderFrame();
  act(() => getRendererProps().onPanEnd({centre: LYON, zoom: 12}));

  update({colorScheme: 'dark'});

  expect(getRendererProps().initialStop).toMatchObject({center: [4.84, 45.76], zoom: 12});
});

test('discards the panned position when camera changes', () => {
  const {getRendererProps, update} = renderFrame();
  act(() => getRendererProps().onPanEnd({centre: LYON, zoom: 12}));

  update({camera: {centre: {lat: -21.13, lon: 55.53}, zoom: 9}});

  expect(getRendererProps().initialStop).toMatchObject({center: [55.53, -21.13], zoom: 9});
});

test('moves the camera to a pressed cluster', async () => {
  const {getRendererProps} = renderFrame();

  await act(async () =>
    getRendererProps().onPress({
      point: LYON,
      features: [
        {
          type: 'Feature',
          properties: {cluster_id: 1},
          geometry: {type: 'Point', coordinates: [4.84, 45.76]},
        },
      ],
      clusterSource: {getClusterExpansionZoom: async () => 11, getClusterLeaves: async () => []},
    }),
  );

  expect(getRendererProps().stop).toMatchObject({center: [4.84, 45.76], zoom: 11.8});
});

test('centres a pressed pin inside selectionPadding without zooming', async () => {
  const selectionPadding = {top: 100, right: 0, bottom: 200, left: 0};
  const pins = [{id: 'lyon', point: LYON, sport: 'running'}];
  const {getRendererProps} = renderFrame({pins, selectionPadding});

  await act(async () =>
    getRendererProps().onPress({
      point: LYON,
      features: [
        {
          type: 'Feature',
          properties: {pinId: 'lyon'},
          geometry: {type: 'Point', coordinates: [4.84, 45.76]},
        },
      ],
      clusterSource: {getClusterExpansionZoom: async () => 11, getClusterLeaves: async () => []},
    }),
  );

  expect(getRendererProps().stop).toEqual({center: [4.84, 45.76], padding: selectionPadding});
});
