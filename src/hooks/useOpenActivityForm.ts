import {useNavigation} from '@react-navigation/native';
import type {StackParams} from '@/routes/routeParams';
import {useOnlineGuard} from './useOnlineGuard';

/** Opens the form for a new activity. Offline, it shows a toast instead. */
export function useOpenActivityForm(): (params?: StackParams['CreateActivity']) => void {
  const navigation = useNavigation();
  const checkOnline = useOnlineGuard();

  return (params) => {
    if (checkOnline()) {
      navigation.navigate('CreateActivity', params);
    }
  };
}
