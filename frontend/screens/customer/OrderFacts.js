import { formatCoordinates } from "@roadside/rules";
import { useTranslation } from "react-i18next";
import { DetailRow } from "../../components";
import { formatVehicle } from "../../locales/format";

/** What is wrong, with which vehicle, and where. */
export const OrderFacts = ({ order: { problemType, vehicle, address, pin } }) => {
	const { t } = useTranslation();
	return (
		<>
			<DetailRow
				label={t("request.facts.problem")}
				value={t(`common.problem.${problemType}`)}
			/>
			{vehicle && (
				<DetailRow
					label={t("request.facts.vehicle")}
					value={`${formatVehicle(vehicle)} · ${vehicle.plate}`}
				/>
			)}
			<DetailRow
				label={t("request.facts.place")}
				value={address ?? formatCoordinates(pin)}
			/>
		</>
	);
};
