import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {DiscoverScreen} from '@/components/screens/discover/DiscoverScreen/DiscoverScreen';
import {GroupsScreen} from '@/components/screens/groups/GroupsScreen/GroupsScreen';
import {MyActivitiesScreen} from '@/components/screens/myActivities/MyActivitiesScreen/MyActivitiesScreen';
import {ProfileScreen} from '@/components/screens/profile/ProfileScreen/ProfileScreen';
import type {TabParams} from './routeParams';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="MyActivities" component={MyActivitiesScreen} />
      <Tab.Screen name="Groups" component={GroupsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
