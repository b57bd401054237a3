import {COLORS} from '@/theme/colors';

import {writePng} from './writePng';

const BRAND_GREEN = '#0F3D2E';
const WHITE = '#FFFFFF';

/** The logo is 100 units wide, and centred on the origin. */
const CHEVRONS = [
  {tipX: -28, halfHeight: 17, opacity: 0.35},
  {tipX: 5, halfHeight: 26, opacity: 0.65},
  {tipX: 44, halfHeight: 36, opacity: 1},
];

function drawLogo(color: string): string {
  return CHEVRONS.map(({tipX, halfHeight, opacity}) => {
    const tailX = tipX - halfHeight * 0.92;
    return `<path d="M${tailX} ${-halfHeight}L${tipX} 0L${tailX} ${halfHeight}" fill="none"
      stroke="${color}" stroke-opacity="${opacity}" stroke-width="13" stroke-linecap="round"
      stroke-linejoin="round"/>`;
  }).join('');
}

const limeLogo = drawLogo(COLORS.light.highlight);
const whiteLogo = drawLogo(WHITE);
const appIcon = `<circle r="200" fill="${BRAND_GREEN}"/>${limeLogo}`;

// Android masks an adaptive icon, and the splash image, to about the central two thirds.
const ICONS = [
  {file: 'images/icon.png', content: appIcon, viewBoxSize: 164, pixelSize: 1024},
  {file: 'images/adaptive-icon.png', content: limeLogo, viewBoxSize: 236, pixelSize: 1024},
  {file: 'images/monochrome-icon.png', content: whiteLogo, viewBoxSize: 236, pixelSize: 1024},
  {file: 'images/notification-icon.png', content: whiteLogo, viewBoxSize: 112, pixelSize: 96},
  {file: 'images/splash-icon.png', content: limeLogo, viewBoxSize: 150, pixelSize: 1024},
];

ICONS.forEach(writePng);
