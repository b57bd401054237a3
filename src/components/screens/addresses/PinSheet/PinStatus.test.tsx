import {renderBlock} from '@tests/support/renderBlock';
import {noop} from 'es-toolkit';
import {AccessibilityInfo, Platform} from 'react-native';
import {PinStatus} from './PinStatus';

test.each([
  {commune: 'Annecy', expectedCalls: [['Annecy']]},
  {commune: undefined, expectedCalls: []},
])(
  'on iOS, announces $expectedCalls when commune is $commune',
  async ({commune, expectedCalls}) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await renderBlock(
      <PinStatus hasPoint isOnline commune={commune} error={null} onRetry={noop} />,
    );

    expect(announce.mock.calls).toEqual(expectedCalls);
  },
);
