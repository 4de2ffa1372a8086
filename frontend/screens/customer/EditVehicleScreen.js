import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmDialog, showToast } from "../../components";
import { formatVehicle } from "../../locales/format";
import { useDeleteVehicleMutation, useEditVehicleMutation } from "../../store/vehicles";
import { VehicleForm } from "./vehicles/VehicleForm";

export const EditVehicleScreen = ({ navigation, route }) => {
	const { vehicle } = route.params;
	const { t } = useTranslation();
	const [asking, setAsking] = useState(false);
	const [editVehicle] = useEditVehicleMutation();
	const [deleteVehicle, deletion] = useDeleteVehicleMutation();

	const leave = () => navigation.isFocused() && navigation.goBack();
	const remove = async () => {
		if ((await deleteVehicle(vehicle.id)).error) return;
		setAsking(false);
		leave();
		showToast({ icon: "trash", tone: "muted", title: t("vehicles.delete.done") });
	};

	return (
		<VehicleForm
			title={t("vehicles.edit")}
			subtitle={formatVehicle(vehicle)}
			vehicle={vehicle}
			deleting={asking}
			onSave={values =>
				editVehicle({ id: vehicle.id, ...values })
					.unwrap()
					.then(leave)
			}
		>
			<Button
				variant="danger"
				icon="trash"
				title={t("vehicles.delete.action")}
				onPress={() => setAsking(true)}
			/>
			<ConfirmDialog
				danger
				visible={asking}
				title={t("vehicles.delete.title", { vehicle: formatVehicle(vehicle) })}
				message={t("vehicles.delete.message")}
				confirmTitle={t("vehicles.delete.confirm")}
				loading={deletion.isLoading}
				error={deletion.error}
				onConfirm={remove}
				onCancel={() => {
					setAsking(false);
					deletion.reset();
				}}
			/>
		</VehicleForm>
	);
};
