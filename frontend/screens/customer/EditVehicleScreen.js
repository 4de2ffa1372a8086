import { Screen } from "../../components";

export const EditVehicleScreen = () => <Screen title="EditVehicle" />;
