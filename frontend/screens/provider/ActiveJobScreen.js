import { Screen } from "../../components";

export const ActiveJobScreen = () => <Screen title="ActiveJob" />;
