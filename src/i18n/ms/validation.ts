import type { Translation } from '../translation';

export const validation: Translation['validation'] = {
  required: 'Sila isi',
  tooLong: 'Guna maksimum {{max, number}} aksara',
  email: 'Masukkan alamat e-mel, seperti nama@example.com',
  wholeNumber: 'Masukkan nombor bulat',
  atLeast: 'Masukkan {{min, number}} atau lebih',
  atMost: 'Masukkan {{max, number}} atau kurang',
};
