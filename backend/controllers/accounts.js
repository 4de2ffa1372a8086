import * as accounts from "../services/accounts.js";
import { addressKey } from "../services/limits.js";
import { savePushEndpoint } from "../services/sessions.js";

export const signUp = ({ input, ip }) => accounts.signUp(input, addressKey(ip));
export const verify = ({ input }) => accounts.verifyPhone(input);
export const resend = ({ input, ip }) => accounts.resendCode(input, addressKey(ip));
export const signIn = ({ input, ip }) => accounts.signIn(input, addressKey(ip));
export const forgot = ({ input, ip }) => accounts.sendResetCode(input, addressKey(ip));
export const reset = ({ input, ip }) => accounts.resetPassword(input, addressKey(ip));
export const signOut = ({ user }) => accounts.signOut(user);
export const show = ({ user }) => accounts.readAccount(user);
export const forgetCard = ({ user }) => accounts.forgetCard(user);
export const dropPushEndpoint = ({ user }) => savePushEndpoint(user, null);

export const setPushEndpoint = async ({ user, input }) => {
	await savePushEndpoint(user, input.pushEndpoint);
	return accounts.readAccount(user);
};
