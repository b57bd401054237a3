import {renderBlock} from '@tests/support/renderBlock';
import {AccessibilityInfo, Platform} from 'react-native';
import {Banner} from './Banner';

test.each([
  ['ios', {tone: 'danger'}, [['Not saved']]],
  ['ios', {isAnnounced: true}, [['Not saved']]],
  ['ios', {tone: 'warning'}, []],
  ['android', {tone: 'danger'}, []],
] as const)('on %s with %j, announces %j', async (platform, props, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await renderBlock(<Banner message="Not saved" {...props} />);

  expect(announce.mock.calls).toEqual(expectedCalls);
});
