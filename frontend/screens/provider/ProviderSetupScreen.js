import { Screen } from "../../components";

export const ProviderSetupScreen = () => <Screen title="ProviderSetup" />;
