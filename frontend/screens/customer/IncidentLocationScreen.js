import { Screen } from "../../components";

export const IncidentLocationScreen = () => <Screen title="IncidentLocation" />;
