import { defineLocale } from '../defineLocale';

export const signage = defineLocale({
  ja: {
    checkIn: 'うけつけ',
    exit: 'サイネージを終了',
    today: '今日の予定',
    tomorrow: '明日の予定',
    allDay: '終日',
    until: '〜{{time}}',
    inProgress: '開催中',
    noItems: '予定はありません',
    scheduleUnavailable: '予定を取得できません',
  },
  en: {
    checkIn: 'Check in',
    exit: 'Exit Signage',
    today: "Today's schedule",
    tomorrow: "Tomorrow's schedule",
    allDay: 'All day',
    until: '–{{time}}',
    inProgress: 'Now',
    noItems: 'Nothing scheduled',
    scheduleUnavailable: 'Schedule unavailable',
  },
});
