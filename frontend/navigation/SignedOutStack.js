import { ForgotPasswordScreen } from "../screens/shared/ForgotPasswordScreen";
import { ResetPasswordScreen } from "../screens/shared/ResetPasswordScreen";
import { SignInScreen } from "../screens/shared/SignInScreen";
import { SignUpScreen } from "../screens/shared/SignUpScreen";
import { VerifyCodeScreen } from "../screens/shared/VerifyCodeScreen";
import { WelcomeScreen } from "../screens/shared/WelcomeScreen";
import { Stack, STACK_OPTIONS } from "./Stack";

export const SignedOutStack = () => (
	<Stack.Navigator screenOptions={STACK_OPTIONS}>
		<Stack.Screen name="Welcome" component={WelcomeScreen} />
		<Stack.Screen name="SignUp" component={SignUpScreen} />
		<Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
		<Stack.Screen name="SignIn" component={SignInScreen} />
		<Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
		<Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
	</Stack.Navigator>
);
