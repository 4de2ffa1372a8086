import { Screen } from "../../components";

export const MyRequestsScreen = () => <Screen title="MyRequests" />;
