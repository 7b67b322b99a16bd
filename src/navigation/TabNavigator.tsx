import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { MailScreen } from '../screens/mail/MailScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { StudentsScreen } from '../screens/students/StudentsScreen';
import { screenOptions } from './options';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

/** The first screen opens after an unlock. TabBar defines the order of the buttons. */
export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={screenOptions} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Students" component={StudentsScreen} />
      <Tab.Screen name="Mail" component={MailScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
      <Tab.Screen name="Schedule" component={ScheduleScreen} />
    </Tab.Navigator>
  );
}
