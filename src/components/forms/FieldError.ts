/** Throw it from a form's `onSubmit` to show `userMessage` beside one field. */
export class FieldError extends Error {
  readonly fieldName: string;
  readonly userMessage: string;

  constructor(fieldName: string, userMessage: string) {
    super(`The value of field ${fieldName} was rejected`);
    this.name = 'FieldError';
    this.fieldName = fieldName;
    this.userMessage = userMessage;
  }
}
