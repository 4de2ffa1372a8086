import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import {
	Button,
	ChoiceRow,
	EmptyState,
	QueryView,
	Screen,
	VEHICLE_EMBLEMS,
} from "../../../components";
import { formatVehicle, formatVehicleMarks } from "../../../locales/format";
import { useGetVehiclesQuery } from "../../../store/vehicles";

/** The screen that lists the customer's vehicles, with a way to add one. */
export const VehicleList = ({ onPick, ...header }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const vehicles = useGetVehiclesQuery();
	const add = {
		icon: "add",
		title: t("vehicles.add"),
		onPress: () => navigation.navigate("AddVehicle"),
	};

	return (
		<Screen
			{...header}
			onRefresh={vehicles.refetch}
			footer={vehicles.data?.length > 0 && <Button variant="secondary" {...add} />}
		>
			<QueryView
				query={vehicles}
				placeholders={2}
				empty={
					<EmptyState
						icon="car"
						title={t("vehicles.empty")}
						hint={t("vehicles.emptyHint")}
						action={add}
					/>
				}
			>
				{list =>
					list.map(vehicle => (
						<ChoiceRow
							key={vehicle.id}
							{...VEHICLE_EMBLEMS[vehicle.type]}
							title={formatVehicle(vehicle)}
							subtitle={formatVehicleMarks(vehicle)}
							onPress={() => onPick(vehicle)}
						/>
					))
				}
			</QueryView>
		</Screen>
	);
};
