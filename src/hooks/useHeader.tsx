import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useLayoutEffect} from 'react';
import {HeaderTitle} from '@/components/blocks/HeaderTitle/HeaderTitle';

interface HeaderOptions {
  title: string;
  subtitle?: string;
  /** Memoise it, or the header is set again at each render. */
  renderAction?: () => ReactElement | null;
}

export function useHeader({title, subtitle, renderAction}: HeaderOptions): void {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: () => <HeaderTitle title={title} subtitle={subtitle} />,
      headerRight: renderAction,
    });
  }, [navigation, renderAction, subtitle, title]);
}
