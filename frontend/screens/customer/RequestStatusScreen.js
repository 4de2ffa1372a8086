import { Screen } from "../../components";

export const RequestStatusScreen = () => <Screen title="RequestStatus" />;
