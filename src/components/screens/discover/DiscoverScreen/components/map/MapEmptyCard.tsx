import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {Text} from '@/components/blocks/Text/Text';
import type {DiscoverState} from '../../hooks/useDiscover';
import {useEmptyContent} from '../../hooks/useEmptyContent';

export function MapEmptyCard({discover}: {discover: DiscoverState}): ReactElement {
  const {title, action, secondaryAction} = useEmptyContent(discover);
  return (
    <Card isFloating className="gap-3">
      <Text role="heading" variant="cardTitle" className="text-center">
        {title}
      </Text>
      <View className="gap-2">
        <Button size="medium" {...action} />
        {secondaryAction && <Button size="medium" variant="secondary" {...secondaryAction} />}
      </View>
    </Card>
  );
}
