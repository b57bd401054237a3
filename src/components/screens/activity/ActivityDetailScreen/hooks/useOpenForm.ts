import {useNavigation} from '@react-navigation/native';
import {useOnlineGuard} from '@/hooks/useOnlineGuard';
import type {StackParams} from '@/routes/routeParams';

/** Opens the prefilled activity form, which cannot publish offline. */
export function useOpenForm(): (params: StackParams['CreateActivity']) => void {
  const navigation = useNavigation();
  const checkOnline = useOnlineGuard();

  return (params) => {
    if (checkOnline()) {
      navigation.navigate('CreateActivity', params);
    }
  };
}
