import { useNavigation, useRoute } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createElement, type ComponentType } from 'react';
import { Dimensions } from 'react-native';

import { renderWithProviders } from '../../dev/testing/render';
import { NOW, scheduleItem, schoolResponses, student } from '../../dev/testing/schoolResponses';
import { startTestSession, stubApi } from '../../dev/testing/session';
import { setWindowSize } from '../../dev/testing/windowSize';
import type { AuthStackParamList, StaffStackParamList, TabParamList } from '../navigation/types';
import { MailedCodeScreen } from './auth/MailedCodeScreen';
import { SchoolLoadingScreen } from './auth/SchoolLoadingScreen';
import { SchoolSetupScreen } from './auth/SchoolSetupScreen';
import { SignInScreen } from './auth/SignInScreen';
import { DataScreen } from './data/DataScreen';
import { ImportScreen } from './data/ImportScreen';
import { ExpectedDaysScreen } from './frontDesk/ExpectedDaysScreen';
import { PromotionScreen } from './frontDesk/promotion/PromotionScreen';
import { RollCallScreen } from './frontDesk/RollCallScreen';
import { InquiryScreen } from './inquiry/InquiryScreen';
import { KioskScreen } from './kiosk/KioskScreen';
import { UnsentEntriesScreen } from './kiosk/UnsentEntriesScreen';
import { MailScreen } from './mail/MailScreen';
import { MessageDetailScreen } from './mail/outbox/MessageDetailScreen';
import { TemplateEditScreen } from './mail/templates/TemplateEditScreen';
import { MoreScreen } from './more/MoreScreen';
import { ScheduleItemEditScreen } from './schedule/editor/ScheduleItemEditScreen';
import { ScheduleScreen } from './schedule/ScheduleScreen';
import { SchoolProfileScreen } from './settings/SchoolProfileScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { SignageScreen } from './signage/SignageScreen';
import { StudentDetailScreen } from './students/StudentDetailScreen';
import { StudentEditScreen } from './students/StudentEditScreen';
import { StudentsScreen } from './students/StudentsScreen';
import { ArticleScreen } from './weatherNews/ArticleScreen';
import { WeatherNewsScreen } from './weatherNews/WeatherNewsScreen';

interface ScreenCase {
  component: ComponentType<never>;
  params?: object;
  expectedText: string | RegExp;
}

type RouteName = keyof AuthStackParamList | keyof TabParamList | Exclude<keyof StaffStackParamList, 'Tabs'>;
type RootScreenName = 'SchoolSetup' | 'SchoolLoading' | 'Kiosk' | 'Signage';

// The key type makes a new route without a case a compile error.
const screenCases: Record<RouteName | RootScreenName, ScreenCase> = {
  SignIn: { component: SignInScreen, expectedText: 'Create account' },
  PasswordRecovery: { component: MailedCodeScreen, params: { email: '' }, expectedText: 'Reset password' },
  SignUp: { component: MailedCodeScreen, params: { email: '' }, expectedText: 'Create account' },
  SchoolSetup: { component: SchoolSetupScreen, expectedText: 'School Setup' },
  SchoolLoading: { component: SchoolLoadingScreen, expectedText: /^Loading/ },
  Kiosk: { component: KioskScreen, expectedText: student.name },
  Signage: { component: SignageScreen, expectedText: 'Maths' },
  Students: { component: StudentsScreen, expectedText: student.name },
  StudentDetail: {
    component: StudentDetailScreen,
    params: { studentId: student.id },
    expectedText: /Homework/,
  },
  StudentEdit: { component: StudentEditScreen, params: { studentId: student.id }, expectedText: 'Save' },
  RollCall: { component: RollCallScreen, expectedText: student.name },
  ExpectedDays: { component: ExpectedDaysScreen, expectedText: student.name },
  Promotion: { component: PromotionScreen, expectedText: /小3/ },
  Mail: { component: MailScreen, expectedText: /1 recipient/ },
  MessageDetail: { component: MessageDetailScreen, params: { messageId: 'message' }, expectedText: /yuko@/ },
  TemplateEdit: { component: TemplateEditScreen, params: {}, expectedText: 'Save' },
  Schedule: { component: ScheduleScreen, expectedText: /Maths/ },
  ScheduleItemEdit: {
    component: ScheduleItemEditScreen,
    params: { item: scheduleItem },
    expectedText: 'Save',
  },
  More: { component: MoreScreen, expectedText: 'Weather and News' },
  Data: { component: DataScreen, expectedText: /^1 student/ },
  Import: { component: ImportScreen, params: { dataset: 'students' }, expectedText: 'Import students' },
  WeatherNews: { component: WeatherNewsScreen, expectedText: 'Headline 1' },
  Article: {
    component: ArticleScreen,
    params: { url: 'https://news.test/1', title: 'Exams' },
    expectedText: 'Exams',
  },
  Inquiry: { component: InquiryScreen, expectedText: 'Inquiry' },
  UnsentEntries: { component: UnsentEntriesScreen, expectedText: 'Unsent entries' },
  Settings: { component: SettingsScreen, expectedText: 'School profile' },
  SchoolProfile: { component: SchoolProfileScreen, expectedText: 'Save' },
};

function RoutedScreen({ name }: { name: string }) {
  const { component } = screenCases[name as RouteName];
  return createElement(component as ComponentType<{ navigation: unknown; route: unknown }>, {
    navigation: useNavigation(),
    route: { ...useRoute(), name },
  });
}

/** Charts and calendars render only after a layout event, which Jest does not send. */
async function sendLayoutEvents() {
  const layout = { x: 0, y: 0, ...Dimensions.get('window') };
  const views = screen.container.queryAll(({ props }) => Boolean(props.onLayout));
  await act(async () => {
    for (const view of views) view.props.onLayout({ nativeEvent: { layout }, persist: () => undefined });
  });
}

// Requests and layout events depend on each other, so a screen needs several passes.
const RENDER_PASS_COUNT = 3;

async function expectContent(expectedText: string | RegExp) {
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) {
    await sendLayoutEvents();
    await act(() => jest.advanceTimersByTimeAsync(500));
  }
  const matches = [...screen.queryAllByText(expectedText), ...screen.queryAllByLabelText(expectedText)];
  expect(matches.length).toBeGreaterThan(0);
}

// The first render also transpiles the modules that React Native loads lazily.
jest.setTimeout(120_000);

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await startTestSession({ school: { prefecture: '13' }, students: [student] });
  stubApi(({ path }) => (path in schoolResponses ? { status: 200, data: schoolResponses[path] } : 'offline'));
});

afterEach(() => jest.useRealTimers());

describe.each(['phone', 'tablet'] as const)('on a %s', (size) => {
  beforeEach(() => setWindowSize(size));

  test.each(Object.entries(screenCases))('%s shows its content', async (name, { params, expectedText }) => {
    await renderWithProviders(<RoutedScreen name={name} />, { routeParams: params });
    await expectContent(expectedText);
  });

  test.each([
    ['Students', 'Today', /16:00/],
    ['Mail', 'Outbox', /Snow day/],
    ['Mail', 'Templates', 'Well done'],
    ['Schedule', 'Week', /Maths/],
    ['Schedule', 'Hour', /Maths/],
    ['Schedule', 'Upcoming', /Maths/],
  ])('%s shows the content of its %s segment', async (name, segment, expectedText) => {
    await renderWithProviders(<RoutedScreen name={name} />);
    await fireEvent.press(screen.getByRole('tab', { name: segment }));
    await expectContent(expectedText);
  });
});
