import type { Translation } from '../translation';

export const outlets: Translation['outlets'] = {
  outlet: 'Cawangan',
  all: 'Semua cawangan',
  switch: 'Tukar cawangan, kini {{name}}',
  choose: 'Pilih cawangan',
  first: {
    title: 'Tambah cawangan pertama',
    hint: 'Stok, kunjungan dan mata direkod ikut cawangan. Anda boleh tambah lagi kemudian.',
    action: 'Tambah cawangan',
  },
  unassigned: {
    title: 'Belum ada cawangan',
    hint: 'Minta admin menugaskan anda ke cawangan.',
    action: 'Semak semula',
  },
  form: {
    createTitle: 'Cawangan baru',
    renameTitle: 'Tukar nama cawangan',
    name: 'Nama cawangan',
    create: 'Tambah cawangan',
    created: '{{name}} ditambah',
    renamed: 'Nama ditukar kepada {{name}}',
  },
};
