import { Screen } from "../../components";

export const AccountScreen = () => <Screen title="Account" />;
