import { Screen } from "../../components";

export const ProfileScreen = () => <Screen title="Profile" />;
