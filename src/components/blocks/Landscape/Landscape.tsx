import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {twMerge} from 'tailwind-merge';
import type {LandscapePalette} from '@/theme/landscapePalettes';

interface LandscapeProps {
  palette: LandscapePalette;
  /** Extends the drawing to the right, for a frame up to three times as wide as it is high. */
  isPanorama?: boolean;
  /** Sets the size. The drawing is 390 × 300, and is cropped from the top and sides to cover it. */
  className: string;
}

function Ridges({palette}: Pick<LandscapeProps, 'palette'>): ReactElement {
  return (
    <>
      <Path
        d="M0 160 40 122 76 152 144 62 208 144 240 120 308 184 356 146 390 170V280H0Z"
        fill={palette.peaks}
      />
      <Path d="M144 62 208 144 176 196 150 140 158 110Z" fill={palette.ground} opacity={0.14} />
      <Path d="M0 208C50 176 104 172 166 198S300 212 390 184h2V290H0Z" fill={palette.hills} />
      <Path d="M0 252C70 226 130 230 200 248S330 266 390 244h4V302H0Z" fill={palette.ground} />
    </>
  );
}

export function Landscape({palette, isPanorama = false, className}: LandscapeProps): ReactElement {
  return (
    <View aria-hidden className={twMerge('overflow-hidden', className)}>
      <View className="absolute inset-0">
        <Svg
          width="100%"
          height="100%"
          viewBox={isPanorama ? '0 40 779 260' : '0 0 390 300'}
          preserveAspectRatio={isPanorama ? 'xMinYMax slice' : 'xMidYMax slice'}
        >
          <Rect width={780} height={240} fill={palette.sky} />
          <Circle cx={296} cy={104} r={44} fill={palette.sun} />
          {isPanorama && (
            <G transform="translate(779 0) scale(-1 1)">
              <Ridges palette={palette} />
            </G>
          )}
          <Ridges palette={palette} />
          <Path
            d="M44 298C70 270 196 278 202 250 206 228 138 228 142 208"
            fill="none"
            stroke={palette.trail}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeDasharray="1 9"
          />
        </Svg>
      </View>
    </View>
  );
}
