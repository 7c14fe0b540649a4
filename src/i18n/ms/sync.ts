import type { Translation } from '../translation';

export const sync: Translation['sync'] = {
  title: 'Segerak',
  lastSynced: 'Segerak terakhir: {{time}}',
  neverSynced: 'Belum disegerakkan',
  dateTime: '{{date}}, {{time}}',
  empty: {
    title: 'Semua sudah dihantar',
    hint: 'Perubahan yang dibuat di luar talian menunggu di sini sehingga ada internet.',
  },
  waiting: {
    title: 'Menunggu dihantar',
    offlineHint: 'Disimpan dalam telefon. Dihantar ikut turutan apabila ada internet.',
    onlineHint: 'Disimpan dalam telefon. Sedang dihantar ikut turutan.',
    stuck:
      'Pelayan masih bermasalah dengan perubahan ini, dan perubahan selepasnya terpaksa menunggu.',
    moveToFailed: 'Alih ke Gagal segerak',
  },
  failed: {
    title: 'Gagal segerak',
    edit: 'Ubah',
    discard: 'Buang',
    dependents: '{{count, number}} perubahan selepasnya menunggu yang ini:',
    retryQueued: 'Akan dihantar semula apabila ada internet',
    keepSaved: 'Kekalkan yang disimpan',
  },
  tooOld: {
    reason: 'Ini sudah lebih 90 hari, jadi tidak boleh disimpan dengan tarikh asalnya',
    countReason: 'Kiraan ini sudah lebih 90 hari. Buang dan kira semula.',
    action: 'Hantar sebagai hari ini',
    title: 'Hantar dengan tarikh hari ini?',
    message: 'Ia akan dikira dalam angka hari ini. Pastikan dahulu ia belum ada dalam sejarah.',
  },
  discard: {
    title: 'Buang perubahan ini?',
    message: '“{{title}}” tidak akan dihantar. Ini tidak boleh dipulihkan.',
    withDependents:
      '“{{title}}” tidak akan dihantar, begitu juga {{count, number}} perubahan yang menunggunya. Ini tidak boleh dipulihkan.',
    mayBeSaved: 'Ia mungkin sudah sampai ke pelayan. Semak sejarah sebelum mengisinya semula.',
    keep: 'Kekalkan',
    done: 'Dibuang',
  },
  existingItem: {
    action: 'Guna barang sedia ada',
    dependents: '{{count, number}} perubahan anda selepas itu akan dibuat pada barang sedia ada.',
    noChanges: 'Barang sedia ada tidak berubah.',
    question: 'Bagaimana dengan kuantiti awal {{quantity, number}}?',
    add: 'Tambah {{quantity, number}} pada stoknya',
    addHint: 'Ini stok tambahan.',
    count: 'Tetapkan stoknya ke {{quantity, number}}',
    countHint: 'Ini semua stok di cawangan ketika itu.',
    omit: 'Abaikan',
    omitHint: 'Stoknya sudah termasuk yang ini.',
    chooseOne: 'Pilih satu',
    submit: 'Sahkan',
    done: 'Dialih ke barang sedia ada',
  },
  others: {
    title: 'Daripada kakitangan lain',
    bar: '{{count, number}} perubahan kakitangan lain menunggu',
    count: '{{count, number}} perubahan belum dihantar',
    notice:
      '{{count, number}} perubahan oleh {{name}} menunggu dalam telefon ini. Ia dihantar apabila {{name}} log masuk.',
    send: 'Hantar',
    sendTitle: 'Hantar perubahan oleh {{name}}?',
    sendMessage: 'Masa asalnya kekal, dan sejarah menunjukkannya atas nama anda.',
    discardTitle: 'Buang perubahan oleh {{name}}?',
    discardMessage: '{{count, number}} perubahan tidak akan dihantar. Ini tidak boleh dipulihkan.',
  },
  unreadable: {
    title: '{{count, number}} perubahan tersimpan tidak dapat dibaca',
    reason: 'Kemas kini aplikasi. Jika masih begini, semak sejarah dan isi semula yang tiada.',
    discardTitle: 'Buang yang tidak dapat dibaca?',
    discardMessage: 'Ia tidak akan dihantar. Ini tidak boleh dipulihkan.',
  },
  photo: 'Gambar',
};
