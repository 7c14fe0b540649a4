export const validation = {
  required: 'Fill this in',
  tooLong: 'Use at most {{max, number}} characters',
  email: 'Enter an e-mail address, such as name@example.com',
  wholeNumber: 'Enter a whole number',
  atLeast: 'Enter {{min, number}} or more',
  atMost: 'Enter {{max, number}} or less',
} as const;
