import { useTranslation } from "react-i18next";
import { IconButton } from "../../components";
import { useSession } from "../../hooks/useSession";
import { useAddVehicleMutation } from "../../store/vehicles";
import { VehicleForm } from "./vehicles/VehicleForm";

/** For the first vehicle this screen stands in place of Home, which its saving opens. */
export const AddVehicleScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const isFirst = !useSession().user.hasSavedVehicle;
	const [addVehicle] = useAddVehicleMutation();

	return (
		<VehicleForm
			title={t("vehicles.add")}
			subtitle={t(isFirst ? "vehicles.firstSubtitle" : "vehicles.addSubtitle")}
			actions={
				isFirst && (
					<IconButton
						icon="person"
						label={t("account.title")}
						onPress={() => navigation.navigate("Account")}
					/>
				)
			}
			onSave={async vehicle => {
				await addVehicle(vehicle).unwrap();
				if (!isFirst && navigation.isFocused()) navigation.goBack();
			}}
		/>
	);
};
