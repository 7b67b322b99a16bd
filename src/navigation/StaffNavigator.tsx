import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SyncBanner } from '../components/common/SyncBanner';
import { ScreenBannerContext } from '../components/ui';
import { DataScreen } from '../screens/data/DataScreen';
import { ImportScreen } from '../screens/data/ImportScreen';
import { ExpectedDaysScreen } from '../screens/frontDesk/ExpectedDaysScreen';
import { PromotionScreen } from '../screens/frontDesk/promotion/PromotionScreen';
import { RollCallScreen } from '../screens/frontDesk/RollCallScreen';
import { InquiryScreen } from '../screens/inquiry/InquiryScreen';
import { UnsentEntriesScreen } from '../screens/kiosk/UnsentEntriesScreen';
import { MessageDetailScreen } from '../screens/mail/outbox/MessageDetailScreen';
import { TemplateEditScreen } from '../screens/mail/templates/TemplateEditScreen';
import { ScheduleItemEditScreen } from '../screens/schedule/editor/ScheduleItemEditScreen';
import { SchoolProfileScreen } from '../screens/settings/SchoolProfileScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StudentDetailScreen } from '../screens/students/StudentDetailScreen';
import { StudentEditScreen } from '../screens/students/StudentEditScreen';
import { ArticleScreen } from '../screens/weatherNews/ArticleScreen';
import { WeatherNewsScreen } from '../screens/weatherNews/WeatherNewsScreen';
import { navigationTheme, screenOptions } from './options';
import { TabNavigator } from './TabNavigator';
import type { StaffStackParamList } from './types';

const Stack = createNativeStackNavigator<StaffStackParamList>();

export function StaffNavigator(): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <ScreenBannerContext value={<SyncBanner />}>
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="MessageDetail" component={MessageDetailScreen} />
          <Stack.Screen name="TemplateEdit" component={TemplateEditScreen} />
          <Stack.Screen name="StudentDetail" component={StudentDetailScreen} />
          <Stack.Screen name="StudentEdit" component={StudentEditScreen} />
          <Stack.Screen name="RollCall" component={RollCallScreen} />
          <Stack.Screen name="ExpectedDays" component={ExpectedDaysScreen} />
          <Stack.Screen name="Promotion" component={PromotionScreen} />
          <Stack.Screen name="Data" component={DataScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="WeatherNews" component={WeatherNewsScreen} />
          <Stack.Screen name="Article" component={ArticleScreen} />
          <Stack.Screen name="Inquiry" component={InquiryScreen} />
          <Stack.Screen name="ScheduleItemEdit" component={ScheduleItemEditScreen} />
          <Stack.Screen name="UnsentEntries" component={UnsentEntriesScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="SchoolProfile" component={SchoolProfileScreen} />
        </Stack.Navigator>
      </ScreenBannerContext>
    </NavigationContainer>
  );
}
