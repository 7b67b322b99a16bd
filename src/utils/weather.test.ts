import { describeWeather, formatRainPct, formatTemperature } from './weather';
import weatherCodes from './weatherCodes.json';

test('a sunny code that includes rain has a rain icon', () => {
  expect(describeWeather('102', 'ja')).toEqual({
    text: '晴れ 一時 雨',
    icon: 'cloud-sun-rain',
    colorKey: 'rain',
  });
});

test('each of the 118 codes has a known icon', () => {
  const describedCodes = Object.keys(weatherCodes).filter((code) => describeWeather(code, 'en').colorKey);
  expect(describedCodes).toHaveLength(118);
});

test('an unknown code is described by its first digit', () => {
  expect(describeWeather('499', 'en').text).toBe('Snow');
});

test('zero is a value and null is a dash', () => {
  expect([0, null].map(formatTemperature)).toEqual(['0°', '–']);
  expect([0, null].map(formatRainPct)).toEqual(['0%', '–']);
});
