import { useTranslation } from "react-i18next";
import { VehicleList } from "./vehicles/VehicleList";

export const SelectVehicleScreen = ({ navigation, route }) => {
	const { problemType, note } = route.params;
	const { t } = useTranslation();
	return (
		<VehicleList
			title={t("vehicles.select")}
			subtitle={t("vehicles.selectSubtitle", {
				problem: t(`common.problem.${problemType}`),
			})}
			onPick={({ id }) =>
				navigation.navigate("IncidentLocation", { problemType, note, vehicleId: id })
			}
		/>
	);
};
