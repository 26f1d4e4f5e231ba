import '../../src/translations';
import { describeError } from '../../src/lib/describeError';
import { AppError } from '../../src/lib/errors';

test('an AppError gives its translation and its verbatim detail', () => {
  const error = new AppError('connection.server', 'Error reply', {
    detail: 'ERR <syntax>',
  });
  expect(describeError(error)).toEqual({
    message: 'The server refused this.',
    detail: 'ERR <syntax>',
  });
});

test('the params of an ErrorInfo are interpolated', () => {
  const info = { code: 'connection.replyTimeout', params: { seconds: 30 } };
  expect(describeError(info).message).toContain('30 seconds');
});

test('a platform error with a code of its own keeps its message as the detail', () => {
  const error = Object.assign(new Error('write EPIPE'), { code: 'EPIPE' });
  expect(describeError(error)).toEqual({
    message: 'Something went wrong.',
    detail: 'write EPIPE',
  });
});
