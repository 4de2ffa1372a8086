import { Screen } from "../../components";

export const WelcomeScreen = () => <Screen title="Welcome" />;
