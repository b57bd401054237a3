import type {Point} from '../geo/point';

const DECIMAL = String.raw`[-+]?\d{1,3}[.,]\d+`;
const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;

/** "45.8992, 6.1294" or "45,8992 6,1294", also within a `geo:` URI or a map link. */
const DECIMAL_PAIR = new RegExp(
  String.raw`(?<![\d.,])(${DECIMAL})°?(?:\s*[,;/]\s*|\s+)(${DECIMAL})`,
);

/** Degrees, optional minutes and seconds, then a hemisphere. "O" is the French for west. */
const ANGLE = String.raw`(${NUMBER})\s*°?\s*(?:(${NUMBER})\s*['′’]\s*)?(?:(${NUMBER})\s*(?:["″”]|['′’]{2})\s*)?`;
const ANGLE_PAIR = new RegExp(String.raw`^${ANGLE}([NS])[\s,;]*${ANGLE}([EWO])$`, 'i');

/** The pin of a Google Maps link. The pair after its "@" is only the centre of the view. */
const LINK_PIN = new RegExp(`!3d(${DECIMAL})!4d(${DECIMAL})`);

function parseNumber(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function parseAngle([degrees, minutes, seconds, hemisphere = '']: string[]): number {
  const angle = parseNumber(degrees) + parseNumber(minutes) / 60 + parseNumber(seconds) / 3600;
  return /[SWO]/i.test(hemisphere) ? -angle : angle;
}

/** The coordinates in pasted text, in the order written, or null if it holds none. */
export function parseCoordinates(text: string): Point | null {
  const plainText = text.trim().replaceAll('−', '-').replace(/%2C/gi, ',');
  const angles = ANGLE_PAIR.exec(plainText);
  if (angles) {
    return {lat: parseAngle(angles.slice(1, 5)), lon: parseAngle(angles.slice(5, 9))};
  }
  const decimals = LINK_PIN.exec(plainText) ?? DECIMAL_PAIR.exec(plainText);
  return decimals && {lat: parseNumber(decimals[1]), lon: parseNumber(decimals[2])};
}
