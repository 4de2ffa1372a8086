import { useTranslation } from "react-i18next";
import { EmptyState, QueryView, Screen } from "../../components";
import { useGetVehiclesQuery } from "../../store/vehicles";
import { IncidentSearch } from "./incidentLocation/IncidentSearch";

export const IncidentLocationScreen = ({ navigation, route }) => {
	const { problemType, note, vehicleId, incident } = route.params;
	const { t } = useTranslation();
	const vehicles = useGetVehiclesQuery(undefined, { refetchOnMountOrArgChange: false });
	const vehicle = vehicles.data?.find(({ id }) => id === vehicleId);

	if (vehicle) {
		return (
			<IncidentSearch key={incident?.id} {...{ problemType, note, vehicle, incident }} />
		);
	}

	// An old incident's vehicle may have been deleted since.
	const chooseVehicle = () => navigation.popTo("SelectVehicle", { problemType, note });
	return (
		<Screen title={t("search.found.unknown")}>
			<QueryView query={vehicles}>
				{() => (
					<EmptyState
						icon="car"
						title={t("search.vehicleGone.title")}
						hint={t("search.vehicleGone.hint")}
						action={{ title: t("search.vehicleGone.action"), onPress: chooseVehicle }}
					/>
				)}
			</QueryView>
		</Screen>
	);
};
