import {getPace, type Effort} from '@sillage/domain/sports/pace';
import type {Locale} from '@sillage/domain/users/locale';
import type {TFunction} from 'i18next';

const MINUTES_PER_HOUR = 60;
const MAX_DURATION_IN_MINUTES = 2 * MINUTES_PER_HOUR;
/** A meeting area is a 500 m circle, so a shorter distance to it would be false precision. */
const MIN_EXACT_DISTANCE_KM = 1;
const MAX_DECIMAL_DISTANCE_KM = 10;

/** The props of the Figure block. */
interface Quantity {
  value: string;
  unit: string;
}

export interface NumberFormatter {
  /** At most one decimal. */
  formatNumber: (value: number) => string;
  /** `21.1 km` */
  formatDistance: (distanceKm: number) => string;
  /** `under 1 km away`, `2.4 km away`, and `38 km away` from 10 km */
  formatDistanceAway: (distanceKm: number) => string;
  /** `70 min`, `2 h`, `4 h 13 min` */
  formatDuration: (durationMin: number) => string;
  /** `7:00 min/km`, `21 km/h` */
  formatPace: (effort: Effort) => string;
  getDistanceFigure: (distanceKm: number) => Quantity;
  getDurationFigure: (durationMin: number) => Quantity;
  getPaceFigure: (effort: Effort) => Quantity;
}

function joinQuantity({value, unit}: Quantity): string {
  return `${value}\u00A0${unit}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createNumberFormatter(t: TFunction, locale: Locale): NumberFormatter {
  const numberFormat = new Intl.NumberFormat(locale, {maximumFractionDigits: 1});

  function formatNumber(value: number): string {
    return numberFormat.format(value);
  }

  function getDistanceFigure(distanceKm: number): Quantity {
    return {value: formatNumber(distanceKm), unit: t('common.units.kilometre')};
  }

  function getDurationFigure(durationMin: number): Quantity {
    const minutes = durationMin % MINUTES_PER_HOUR;
    const hours = {
      value: String((durationMin - minutes) / MINUTES_PER_HOUR),
      unit: t('common.units.hour'),
    };
    if (minutes === 0 && durationMin > 0) {
      return hours;
    }
    const value =
      durationMin < MAX_DURATION_IN_MINUTES
        ? String(durationMin)
        : `${joinQuantity(hours)}\u00A0${padTwoDigits(minutes)}`;
    return {value, unit: t('common.units.minute')};
  }

  function getPaceFigure(effort: Effort): Quantity {
    const pace = getPace(effort);
    const value =
      pace.unit === 'minPerKm'
        ? `${pace.minutes}:${padTwoDigits(pace.seconds)}`
        : formatNumber(pace.speed);
    return {value, unit: t(`common.units.${pace.unit}`)};
  }

  function formatDistanceAway(distanceKm: number): string {
    if (distanceKm < MIN_EXACT_DISTANCE_KM) {
      const distance = joinQuantity(getDistanceFigure(MIN_EXACT_DISTANCE_KM));
      return t('common.distanceUnder', {distance});
    }
    const roundedKm = distanceKm < MAX_DECIMAL_DISTANCE_KM ? distanceKm : Math.round(distanceKm);
    return t('common.distanceAway', {distance: joinQuantity(getDistanceFigure(roundedKm))});
  }

  return {
    formatNumber,
    formatDistance: (distanceKm) => joinQuantity(getDistanceFigure(distanceKm)),
    formatDistanceAway,
    formatDuration: (durationMin) => joinQuantity(getDurationFigure(durationMin)),
    formatPace: (effort) => joinQuantity(getPaceFigure(effort)),
    getDistanceFigure,
    getDurationFigure,
    getPaceFigure,
  };
}
