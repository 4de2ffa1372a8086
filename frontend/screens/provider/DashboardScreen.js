import { Screen } from "../../components";

export const DashboardScreen = () => <Screen title="Dashboard" />;
