import {NO_FILTERS} from '@sillage/domain/discover/filters';
import {findCoveringRadius} from '@sillage/domain/discover/searchArea';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '@/hooks/useFormatter';
import {useOpenActivityForm} from '@/hooks/useOpenActivityForm';
import type {DiscoverState} from './useDiscover';

/** Widening at least doubles the radius, and skips the steps that would add little. */
const MIN_WIDER_RADIUS_KM = 25;

interface EmptyAction {
  label: string;
  onPress: () => void;
}

interface EmptyContent {
  title: string;
  message: string;
  action: EmptyAction;
  secondaryAction: EmptyAction | undefined;
}

/** What the list and the map say when a search has no result. */
export function useEmptyContent(discover: DiscoverState): EmptyContent {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const openActivityForm = useOpenActivityForm();
  const {area} = discover;

  function getWideningAction(): EmptyAction | undefined {
    if (area.kind === 'france') {
      return undefined;
    }
    const radiusKm =
      area.kind === 'circle' &&
      findCoveringRadius(Math.max(2 * area.radiusKm, MIN_WIDER_RADIUS_KM));
    return radiusKm
      ? {
          label: t('discover.empty.widen', {distance: formatter.formatDistance(radiusKm)}),
          onPress: () => discover.selectRadius(radiusKm),
        }
      : {label: t('discover.empty.widenToFrance'), onPress: discover.selectFrance};
  }

  const secondaryAction = getWideningAction();
  return discover.filterCount > 0
    ? {
        title: t('discover.noMatch.title'),
        message: t('discover.noMatch.message'),
        action: {
          label: t('discover.noMatch.reset'),
          onPress: () => discover.setFilters(NO_FILTERS),
        },
        secondaryAction,
      }
    : {
        title: t('discover.empty.title'),
        message: t('discover.empty.message'),
        action: {label: t('discover.empty.propose'), onPress: () => openActivityForm()},
        secondaryAction,
      };
}
