import { defineLocale } from '../defineLocale';

export const signage = defineLocale({
  ja: {
    checkIn: 'うけつけ',
    exit: '案内表示を終了',
    today: '今日の予定',
    tomorrow: '明日の予定',
    until: '〜{{time}}',
    noItems: '予定はありません',
    scheduleUnavailable: '予定を取得できません',
  },
  en: {
    checkIn: 'Check in',
    exit: 'Exit Signage',
    today: "Today's schedule",
    tomorrow: "Tomorrow's schedule",
    until: '–{{time}}',
    noItems: 'Nothing scheduled',
    scheduleUnavailable: 'Schedule unavailable',
  },
});
