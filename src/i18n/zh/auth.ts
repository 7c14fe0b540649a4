import type { Translation } from '../translation';

export const auth: Translation['auth'] = {
  tagline: '每家分店的库存与积分',
  signIn: '登录',
  email: '电邮',
  password: '密码',
  account: '账户',
  signOut: '登出',
  sync: '同步',
  everythingSent: '已全部发送',
  version: '版本 {{version}}',
  roles: { admin: '管理员', worker: '店员' },
  language: { title: '语言', change: '更改语言，目前为{{name}}', followPhone: '跟随手机' },
  forgotPassword: {
    link: '忘记密码？',
    title: '重设密码',
    intro: '请输入你登录用的电邮，你会收到设置新密码的链接。',
    submit: '发送链接',
    sentTitle: '请查看电邮',
    sentHint: '如果 {{email}} 有账户，链接已在发送中，一小时内有效。如果没有收到，请向管理员索取。',
    back: '返回登录',
  },
  changePassword: {
    title: '更改密码',
    subtitle: '其他手机上的账户会被登出',
    current: '当前密码',
    new: '新密码',
    hint: '至少 8 个字符，不能全是数字',
    submit: '保存密码',
    done: '密码已更改',
  },
  passwordErrors: {
    password_incorrect: '这不是你的当前密码',
    password_too_short: '请使用至少 8 个字符',
    password_too_similar: '与你的姓名或电邮太相似',
    password_too_common: '这个密码太容易被猜到',
    password_entirely_numeric: '请加入字母，纯数字容易被猜到。',
  },
  signOutWarning: {
    title: '有 {{count, number}} 项更改未发送',
    message: '未发送的更改会留在这部手机，等你再次在此登录时发送。',
  },
};
