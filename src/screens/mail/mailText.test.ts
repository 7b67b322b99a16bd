import { hasUnfilledBlank, insertAtSelection } from './mailText';

describe('insertAtSelection', () => {
  test('replaces the selected text', () => {
    expect(insertAtSelection('Dear NAME!', { start: 5, end: 9 }, '{student}')).toEqual({
      text: 'Dear {student}!',
      cursor: 14,
    });
  });

  test('appends when the field never had a cursor', () => {
    expect(insertAtSelection('Dear ', undefined, '{student}').text).toBe('Dear {student}');
  });

  test('appends when the selection is past the end of a replaced text', () => {
    expect(insertAtSelection('Hi', { start: 40, end: 40 }, '{time}')).toEqual({
      text: 'Hi{time}',
      cursor: 8,
    });
  });
});

describe('hasUnfilledBlank', () => {
  test.each(['期間：＿＿＿', 'Class on ___ is cancelled'])('finds the blank in %s', (body) => {
    expect(hasUnfilledBlank({ subject: 'Notice', body })).toBe(true);
  });

  test('accepts a line of underscores above a signature', () => {
    expect(hasUnfilledBlank({ subject: 'Notice', body: 'Hello\n________\nSakura School' })).toBe(false);
  });
});
