import { Screen } from "../../components";

export const VerifyCodeScreen = () => <Screen title="VerifyCode" />;
