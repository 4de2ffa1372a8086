import { api, post } from "./api";

const authCall = (build, name) =>
	build.mutation({ query: body => post(`/auth/${name}`, body) });

export const {
	useSignUpMutation,
	useVerifyCodeMutation,
	useResendCodeMutation,
	useSignInMutation,
	useForgotPasswordMutation,
	useResetPasswordMutation,
} = api.injectEndpoints({
	endpoints: build => ({
		signUp: authCall(build, "sign-up"),
		verifyCode: authCall(build, "verify"),
		resendCode: authCall(build, "resend"),
		signIn: authCall(build, "sign-in"),
		forgotPassword: authCall(build, "forgot"),
		resetPassword: authCall(build, "reset"),
	}),
});
