import type { Translation } from '../translation';

export const outlets: Translation['outlets'] = {
  outlet: '分店',
  all: '所有分店',
  switch: '切换分店，目前为 {{name}}',
  choose: '选择分店',
  first: {
    title: '添加第一家分店',
    hint: '库存、消费和积分按分店记录。之后还可以再添加。',
    action: '添加分店',
  },
  unassigned: { title: '尚未分配分店', hint: '请让管理员为你分配分店。', action: '再检查一次' },
  form: {
    createTitle: '新分店',
    renameTitle: '分店改名',
    name: '分店名称',
    create: '添加分店',
    created: '已添加 {{name}}',
    renamed: '已改名为 {{name}}',
  },
};
