import { ApiError } from '../../../services/api';
import { throwAsFieldError } from './serverErrors';

test.each([
  ['phone', 'invalid_phone', 'phone', 'Enter a valid phone number, such as 012-345 6789'],
  ['birthday', 'invalid_date', 'day', 'This date does not exist'],
  ['birthday', 'future_date', 'day', 'The birthday cannot be in the future'],
])('the %s error %s goes beside the %s field', (requestField, code, fieldName, userMessage) => {
  const error = new ApiError('validation_error', { details: { [requestField]: [{ code }] } });

  expect(() => throwAsFieldError(error)).toThrow(
    expect.objectContaining({ fieldName, userMessage }),
  );
});

test('an error that concerns no field is rethrown', () => {
  const error = new ApiError('customer_deleted');

  expect(() => throwAsFieldError(error)).toThrow(error);
});
