import type { Translation } from '../translation';

export const auth: Translation['auth'] = {
  tagline: 'Stok dan mata untuk setiap cawangan',
  signIn: 'Log masuk',
  email: 'E-mel',
  password: 'Kata laluan',
  account: 'Akaun',
  signOut: 'Log keluar',
  sync: 'Segerak',
  everythingSent: 'Semua sudah dihantar',
  version: 'Versi {{version}}',
  roles: { admin: 'Admin', worker: 'Pekerja' },
  language: { title: 'Bahasa', change: 'Tukar bahasa, kini {{name}}', followPhone: 'Ikut telefon' },
  forgotPassword: {
    link: 'Lupa kata laluan?',
    title: 'Set semula kata laluan',
    intro:
      'Masukkan e-mel yang anda guna untuk log masuk. Anda akan terima pautan untuk memilih kata laluan baru.',
    submit: 'Hantar pautan',
    sentTitle: 'Semak e-mel anda',
    sentHint:
      'Jika {{email}} ada akaun, pautan sedang dihantar. Ia sah selama satu jam. Jika tidak sampai, minta pautan daripada admin.',
    back: 'Kembali ke log masuk',
  },
  changePassword: {
    title: 'Tukar kata laluan',
    subtitle: 'Anda akan dilog keluar di telefon lain',
    current: 'Kata laluan semasa',
    new: 'Kata laluan baru',
    hint: 'Sekurang-kurangnya 8 aksara, bukan nombor sahaja',
    submit: 'Simpan kata laluan',
    done: 'Kata laluan ditukar',
  },
  passwordErrors: {
    password_incorrect: 'Ini bukan kata laluan semasa anda',
    password_too_short: 'Guna sekurang-kurangnya 8 aksara',
    password_too_similar: 'Terlalu mirip nama atau e-mel anda',
    password_too_common: 'Kata laluan ini terlalu mudah diteka',
    password_entirely_numeric: 'Tambah huruf. Nombor sahaja mudah diteka.',
  },
  signOutWarning: {
    title: '{{count, number}} perubahan belum dihantar',
    message:
      'Perubahan itu kekal dalam telefon ini, dan dihantar apabila anda log masuk semula di sini.',
  },
};
