import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {selectionAsync} from 'expo-haptics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {useOpenActivityForm} from '@/hooks/useOpenActivityForm';
import type {TabParams} from './routeParams';

const TAB_ICONS: Record<keyof TabParams, {idle: IconName; selected: IconName}> = {
  Discover: {idle: 'compass-outline', selected: 'compass'},
  MyActivities: {idle: 'calendar-check-outline', selected: 'calendar-check'},
  Groups: {idle: 'account-group-outline', selected: 'account-group'},
  Profile: {idle: 'account-circle-outline', selected: 'account-circle'},
};

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const openActivityForm = useOpenActivityForm();

  function handleCreate(): void {
    void selectionAsync();
    openActivityForm();
  }

  function renderTab(name: keyof TabParams): ReactElement {
    const index = state.routes.findIndex((route) => route.name === name);
    const isSelected = state.index === index;
    const color = isSelected ? 'primary' : 'muted';

    function handlePress(): void {
      void selectionAsync();
      // Lists listen for this event to scroll back to the top.
      navigation.emit({
        type: 'tabPress',
        target: state.routes[index]?.key,
        canPreventDefault: true,
      });
      navigation.navigate(name);
    }

    return (
      <Touchable
        role="tab"
        aria-selected={isSelected}
        onPress={handlePress}
        className="min-h-14 min-w-11 shrink grow items-center justify-center gap-0.5"
      >
        <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'idle']} size={25} color={color} />
        <Text
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          className={`text-[11px] leading-[14px] tracking-[-0.2px] ${isSelected ? 'font-bold' : 'font-semibold'}`}
        >
          {t(`shell.tabs.${name}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      className="flex-row border-t border-border bg-card"
      style={{paddingBottom: insets.bottom}}
    >
      <View role="tablist" className="flex-1 flex-row">
        {renderTab('Discover')}
        {renderTab('MyActivities')}
      </View>
      <Touchable
        aria-label={t('shell.tabs.create')}
        onPress={handleCreate}
        pressedScale={0.92}
        className="justify-center px-1"
      >
        <View className="h-11 w-[52px] items-center justify-center rounded-[16px] bg-highlight">
          <Icon name="plus" size={26} color="onHighlight" />
        </View>
      </Touchable>
      <View role="tablist" className="flex-1 flex-row">
        {renderTab('Groups')}
        {renderTab('Profile')}
      </View>
    </View>
  );
}
