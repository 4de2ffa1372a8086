import { useTranslation } from "react-i18next";
import { VehicleList } from "./vehicles/VehicleList";

export const VehiclesScreen = ({ navigation }) => {
	const { t } = useTranslation();
	return (
		<VehicleList
			title={t("vehicles.title")}
			subtitle={t("vehicles.subtitle")}
			onPick={vehicle => navigation.navigate("EditVehicle", { vehicle })}
		/>
	);
};
