import { isEmailAddress } from './email';

test.each([
  'taro..y@docomo.ne.jp',
  'taro.@ezweb.ne.jp',
  'ｔａｒｏ＠ｅｘａｍｐｌｅ．ｊｐ',
  ' a+b@example.co.jp ',
])('accepts "%s"', (text) => {
  expect(isEmailAddress(text)).toBe(true);
});

test.each(['', 'taro', 'taro@', '@example.jp', 'taro@example', 'taro@exa mple.jp'])(
  'refuses "%s"',
  (text) => {
    expect(isEmailAddress(text)).toBe(false);
  },
);
