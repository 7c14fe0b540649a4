import type { Translation } from '../translation';

export const validation: Translation['validation'] = {
  required: '请填写',
  tooLong: '最多 {{max, number}} 个字符',
  email: '请输入电邮，例如 name@example.com',
  wholeNumber: '请输入整数',
  atLeast: '请输入 {{min, number}} 或以上',
  atMost: '请输入 {{max, number}} 或以下',
};
