import type {ActivityCounts} from '@sillage/domain/discover/activityCounts';
import type {UseQueryResult} from '@tanstack/react-query';
import type {DiscoverState, SheetName} from '../hooks/useDiscover';

export interface ControlProps {
  discover: DiscoverState;
  onOpenSheet: (name: SheetName) => void;
}

export interface ResultsProps extends ControlProps {
  countsQuery: UseQueryResult<ActivityCounts>;
}

export interface DiscoverSheetProps {
  discover: DiscoverState;
  isOpen: boolean;
  onClose: () => void;
}
