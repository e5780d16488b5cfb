import { OperatorError } from './OperatorError';
import { toOperatorError } from './toOperatorError';

test('an OperatorError is returned unchanged', () => {
  const error = new OperatorError('File too large', 'Split it.');

  expect(toOperatorError(error)).toBe(error);
});

test.each([new Error('EIO'), 'EIO'])(
  'the thrown value %p gets a general title and is quoted',
  error => {
    expect(toOperatorError(error)).toMatchObject({
      title: 'That did not work',
      message: expect.stringMatching(/Details: EIO$/),
    });
  },
);
