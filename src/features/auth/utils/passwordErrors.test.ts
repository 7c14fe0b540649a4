import { ApiError } from '../../../services/api';
import { findPasswordError } from './passwordErrors';

test('of several broken rules, the length is reported first', () => {
  const newPassword = [{ code: 'password_too_common' }, { code: 'password_too_short' }];

  const error = findPasswordError(new ApiError('validation_error', { details: { newPassword } }));

  expect(error).toMatchObject({
    fieldName: 'newPassword',
    userMessage: 'Use at least 8 characters',
  });
});

test('an error that concerns no password rule is left to the form', () => {
  expect(findPasswordError(new ApiError('throttled'))).toBeNull();
});
