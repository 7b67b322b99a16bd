import { i18n } from '../../i18n';
import { getErrorCodeMessage, setFormError } from './errorMessages';
import { ApiError } from './errors';

beforeAll(() => i18n.changeLanguage('en'));

test('a code from a newer server gets the generic message', () => {
  expect(getErrorCodeMessage('added_later')).toBe('Something went wrong. Try again.');
});

test.each([
  ['guardians.0.email', 'guardians.0.email'],
  ['guardians', 'root'],
  ['unknownField', 'root'],
  [null, 'root'],
])('an error on the field %s is shown on %s', (field, expectedName) => {
  const form = { getValues: jest.fn().mockReturnValue({ guardians: [{ email: '' }] }), setError: jest.fn() };
  setFormError(form, new ApiError('invalid_email', { field }));
  expect(form.setError.mock.calls[0].slice(0, 2)).toEqual([
    expectedName,
    { type: 'invalid_email', message: 'Enter a valid email address' },
  ]);
});
