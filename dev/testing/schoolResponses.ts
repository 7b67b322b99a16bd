import type * as Api from '../../src/services/api/schema';
import { createScheduleItem, createStudent } from './apiRecords';
import { createForecast, createNews } from './feedRecords';

/** The responses describe the school at this time: 16:30 on 12 January in Tokyo. */
export const NOW = new Date('2027-01-12T07:30:00Z');
const TODAY = '2027-01-12';
const ARRIVED_AT = '2027-01-12T07:00:00Z';

export const student = createStudent({
  name: 'Hina Aoki',
  grade: '小3',
  presence: 'in',
  presenceSince: ARRIVED_AT,
  guardians: [
    {
      id: 'guardian',
      name: 'Yuko Aoki',
      email: 'yuko@example.jp',
      relation: null,
      notify: true,
      bouncedAt: null,
    },
  ],
});

export const scheduleItem = createScheduleItem({ title: 'Maths' });

const message: Api.MessageResponse = {
  id: 'message',
  kind: 'broadcast',
  subject: 'Snow day',
  body: 'We are closed today.',
  recipientCount: 1,
  createdAt: ARRIVED_AT,
  status: 'failed',
  counts: { queued: 0, failed: 1, bounced: 0, sent: 0, cancelled: 0 },
  cause: 'timeout',
  student: null,
  cancelledAt: null,
};

const delivery: Api.DeliveryResponse = {
  id: 'delivery',
  messageId: message.id,
  guardianId: 'guardian',
  guardianName: 'Yuko Aoki',
  studentId: student.id,
  studentNames: [student.name],
  email: 'yuko@example.jp',
  subject: message.subject,
  body: message.body,
  status: 'failed',
  cause: 'timeout',
  error: null,
  attempts: 4,
  retryAt: null,
  sentAt: null,
  sentLate: false,
  updatedAt: ARRIVED_AT,
};

const visit: Api.TodayVisit = {
  studentId: student.id,
  name: student.name,
  studentNo: null,
  grade: student.grade,
  arrivalEventId: 'arrival',
  arrivedAt: ARRIVED_AT,
  departureEventId: null,
  leftAt: null,
};

/** The response bodies, by path, of a school with one record of each kind. */
export const schoolResponses: Record<string, unknown> = {
  '/auth/options': { signupEnabled: true } satisfies Api.AuthOptions,
  '/datasets': {
    students: 1,
    contacts: 1,
    schedule: 1,
    points: 1,
    attendance: 1,
  } satisfies Api.DatasetCounts,
  '/messages': { items: [message], nextCursor: null } satisfies Api.MessagePage,
  '/messages/message': message,
  '/messages/message/deliveries': { items: [delivery], nextCursor: null } satisfies Api.DeliveryPage,
  '/messages/preview': {
    recipientCount: 1,
    studentCount: 1,
    sample: null,
    studentsWithoutAddress: [],
    studentsWithoutAddressCount: 0,
    unknownPlaceholders: [],
  } satisfies Api.MessagePreview,
  '/messages/status': {
    queuedCount: 0,
    failedCount: 1,
    failedDeliveryCount: 1,
    bouncedAddressCount: 0,
  } satisfies Api.MailStatus,
  '/news': createNews(NOW),
  '/prefectures': { items: [] } satisfies Api.PrefectureList,
  '/promotions/preview': {
    groups: [{ grade: '小3', studentIds: [student.id], suggestedAction: 'promote', nextGrade: '小4' }],
    lastPromotedAt: null,
  } satisfies Api.PromotionPreview,
  '/reports/declining-attendance': { items: [] } satisfies Api.DecliningStudentList,
  '/schedule': { items: [scheduleItem], holidays: [] } satisfies Api.ScheduleResponse,
  '/schedule/categories': { items: [] } satisfies Api.ScheduleCategoryList,
  [`/students/${student.id}/history`]: {
    items: [{ type: 'points', id: 'points', at: ARRIVED_AT, amount: 5, reason: 'Homework', kind: 'manual' }],
    nextCursor: null,
  } satisfies Api.HistoryPage,
  [`/students/${student.id}/statistics`]: {
    weeks: [
      { weekStart: '2027-01-04', arrivalCount: 2 },
      { weekStart: '2027-01-11', arrivalCount: 1 },
    ],
    arrivedTodayAt: ARRIVED_AT,
    balances: [{ at: ARRIVED_AT, balance: 5 }],
  } satisfies Api.StudentStatistics,
  '/templates': {
    items: [
      {
        id: 'template',
        category: 'praise',
        title: 'Well done',
        body: 'Good work.',
        builtIn: true,
        inUse: false,
      },
    ],
  } satisfies Api.TemplateList,
  '/today': {
    date: TODAY,
    isClosed: false,
    kioskLastContactAt: ARRIVED_AT,
    present: [visit],
    left: [],
    expected: [],
    absent: [],
    missedCheckOuts: [],
  } satisfies Api.Today,
  '/weather': createForecast(TODAY, NOW),
};
