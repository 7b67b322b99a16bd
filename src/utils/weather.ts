import type { Language } from '../i18n';
import { MISSING_VALUE } from './text';
import weatherCodes from './weatherCodes.json';

const COLOR_KEYS_BY_ICON = {
  sun: 'sun',
  'cloud-sun': 'sun',
  cloud: 'cloud',
  smog: 'cloud',
  'cloud-sun-rain': 'rain',
  'cloud-rain': 'rain',
  'cloud-showers-heavy': 'rain',
  bolt: 'sun',
  snowflake: 'snow',
} as const;

type WeatherIconName = keyof typeof COLOR_KEYS_BY_ICON;

export interface Weather {
  text: string;
  icon: WeatherIconName;
  /** The key of the icon's colour in `weatherColors`. */
  colorKey: (typeof COLOR_KEYS_BY_ICON)[WeatherIconName];
}

const entriesByCode: Partial<Record<string, { icon: string } & Record<Language, string>>> = weatherCodes;

/** Describes a Japan Meteorological Agency weather code. An unknown code gets its first digit's weather. */
export function describeWeather(code: string, language: Language): Weather {
  const entry = entriesByCode[code] ?? entriesByCode[`${code[0]}00`] ?? weatherCodes['200'];
  const icon = entry.icon as WeatherIconName;
  return { text: entry[language], icon, colorKey: COLOR_KEYS_BY_ICON[icon] };
}

export function formatTemperature(degrees: number | null): string {
  return degrees === null ? MISSING_VALUE : `${degrees}°`;
}

export function formatRainPct(rainPct: number | null): string {
  return rainPct === null ? MISSING_VALUE : `${rainPct}%`;
}
