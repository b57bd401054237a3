import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';
import {Touchable} from '@/components/blocks/Touchable/Touchable';

const ROUTES = ['Terms', 'DataStatement'] as const;

/** A line of small print above links to the terms and the data statement. */
export function LegalLinks({notice}: {notice: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <Text variant="caption" color="muted" className="text-center">
        {notice}
      </Text>
      <View className="-mt-2.5 flex-row flex-wrap justify-center gap-x-4">
        {ROUTES.map((route) => (
          <Touchable
            key={route}
            role="link"
            onPress={() => navigation.navigate(route)}
            className="min-h-11 min-w-11 justify-center"
          >
            <Text variant="label" color="muted" className="underline">
              {t(`legal.titles.${route}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
