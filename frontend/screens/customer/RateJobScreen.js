import { Screen } from "../../components";

export const RateJobScreen = () => <Screen title="RateJob" />;
