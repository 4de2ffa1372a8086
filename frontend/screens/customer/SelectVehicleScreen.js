import { Screen } from "../../components";

export const SelectVehicleScreen = () => <Screen title="SelectVehicle" />;
