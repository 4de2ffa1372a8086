import { Screen } from "../../components";

export const AddVehicleScreen = () => <Screen title="AddVehicle" />;
