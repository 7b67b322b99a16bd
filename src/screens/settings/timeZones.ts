import { getCalendars } from 'expo-localization';

import type { SelectOption } from '../../components/ui';
import type { Language } from '../../i18n';

// Hermes has no Intl.supportedValuesOf, so the common zones are listed. The device's own zone is always offered.
const cityNames: Record<string, Record<Language, string>> = {
  'Asia/Tokyo': { ja: '日本', en: 'Japan' },
  'Asia/Seoul': { ja: 'ソウル', en: 'Seoul' },
  'Asia/Shanghai': { ja: '北京・上海', en: 'Beijing, Shanghai' },
  'Asia/Taipei': { ja: '台北', en: 'Taipei' },
  'Asia/Hong_Kong': { ja: '香港', en: 'Hong Kong' },
  'Asia/Singapore': { ja: 'シンガポール', en: 'Singapore' },
  'Asia/Bangkok': { ja: 'バンコク・ハノイ', en: 'Bangkok, Hanoi' },
  'Asia/Jakarta': { ja: 'ジャカルタ', en: 'Jakarta' },
  'Asia/Kolkata': { ja: 'インド', en: 'India' },
  'Asia/Dubai': { ja: 'ドバイ', en: 'Dubai' },
  'Australia/Sydney': { ja: 'シドニー', en: 'Sydney' },
  'Pacific/Auckland': { ja: 'オークランド', en: 'Auckland' },
  'Europe/London': { ja: 'ロンドン', en: 'London' },
  'Europe/Berlin': { ja: 'ベルリン・パリ', en: 'Berlin, Paris' },
  'America/Sao_Paulo': { ja: 'サンパウロ', en: 'São Paulo' },
  'America/New_York': { ja: 'ニューヨーク', en: 'New York' },
  'America/Chicago': { ja: 'シカゴ', en: 'Chicago' },
  'America/Denver': { ja: 'デンバー', en: 'Denver' },
  'America/Los_Angeles': { ja: 'ロサンゼルス', en: 'Los Angeles' },
  'Pacific/Honolulu': { ja: 'ホノルル', en: 'Honolulu' },
};

export function getTimeZoneOptions(selectedZone: string, language: Language): SelectOption<string>[] {
  const deviceZone = getCalendars()[0].timeZone ?? selectedZone;
  return [...new Set([...Object.keys(cityNames), deviceZone, selectedZone])].map((zone) => {
    const cityName = cityNames[zone]?.[language];
    return cityName ? { value: zone, label: cityName, description: zone } : { value: zone, label: zone };
  });
}
