import { Screen } from "../../components";

export const SignInScreen = () => <Screen title="SignIn" />;
