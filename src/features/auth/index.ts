import { AccountSheet } from './screens/AccountSheet';
import { ChangePasswordSheet } from './screens/ChangePasswordSheet';
import { ForgotPasswordSheet } from './screens/ForgotPasswordSheet';
import { LanguageSheet } from './screens/LanguageSheet';
import { SignInScreen } from './screens/SignInScreen';

export const signedOutScreens = { SignIn: SignInScreen };
export const signedOutSheets = { ForgotPassword: ForgotPasswordSheet, Language: LanguageSheet };
export const authSheets = {
  Account: AccountSheet,
  ChangePassword: ChangePasswordSheet,
  Language: LanguageSheet,
};
