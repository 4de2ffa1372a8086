import { Screen } from "../../components";

export const ForgotPasswordScreen = () => <Screen title="ForgotPassword" />;
