import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Dataset, ScheduleItemResponse } from '../services/api/schema';
import type { WallClock } from '../utils/calendarDates';

export type TabParamList = {
  Mail:
    | {
        compose?: { kind: 'broadcast' | 'praise'; studentIds: string[] };
        segment?: 'compose' | 'outbox' | 'templates';
      }
    | undefined;
  Schedule: undefined;
  Students: { studentId?: string; segment?: 'roster' | 'today' } | undefined;
  More: undefined;
};

export type StaffStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  MessageDetail: { messageId: string };
  TemplateEdit: { templateId?: string };

  StudentDetail: { studentId: string };
  StudentEdit: { studentId?: string } | undefined;

  RollCall: undefined;
  ExpectedDays: undefined;
  Promotion: undefined;

  ScheduleItemEdit: { item: ScheduleItemResponse } | { item?: undefined; start: WallClock };

  Data: undefined;
  Import: { dataset: Dataset };

  WeatherNews: undefined;
  Article: { url: string; title: string };
  Inquiry: undefined;

  UnsentEntries: undefined;

  Settings: undefined;
  SchoolProfile: undefined;
};

export type AuthStackParamList = {
  SignIn: undefined;
  PasswordRecovery: { email: string };
  SignUp: { email: string };
};

export type StaffScreenProps<Name extends keyof StaffStackParamList> = NativeStackScreenProps<
  StaffStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StaffStackParamList>
>;

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation().
    interface RootParamList extends StaffStackParamList {}
  }
}
