import { AccountSheet } from './screens/AccountSheet';
import { SignInScreen } from './screens/SignInScreen';

export const signedOutScreens = { SignIn: SignInScreen };
export const signedOutSheets = {};
export const authSheets = { Account: AccountSheet };
