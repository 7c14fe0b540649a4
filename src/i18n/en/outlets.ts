export const outlets = {
  outlet: 'Outlet',
  all: 'All outlets',
  switch: 'Switch outlet, now {{name}}',
  choose: 'Choose an outlet',
  first: {
    title: 'Create your first outlet',
    hint: 'Stock, visits and points are kept per outlet. You can add more later.',
    action: 'Create outlet',
  },
  unassigned: {
    title: 'No outlet assigned',
    hint: 'Ask an admin to assign you to an outlet.',
    action: 'Check again',
  },
  form: {
    createTitle: 'New outlet',
    renameTitle: 'Rename outlet',
    name: 'Outlet name',
    create: 'Create outlet',
    created: '{{name}} created',
    renamed: 'Renamed to {{name}}',
  },
} as const;
