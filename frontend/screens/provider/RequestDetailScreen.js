import { Screen } from "../../components";

export const RequestDetailScreen = () => <Screen title="RequestDetail" />;
