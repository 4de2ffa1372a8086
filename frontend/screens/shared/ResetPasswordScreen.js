import { Screen } from "../../components";

export const ResetPasswordScreen = () => <Screen title="ResetPassword" />;
