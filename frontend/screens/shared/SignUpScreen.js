import { Screen } from "../../components";

export const SignUpScreen = () => <Screen title="SignUp" />;
