import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Banner } from "../../../components";
import { useConfig } from "../../../hooks/useConfig";

export const EmergencyBanner = ({ message }) => {
	const { t } = useTranslation();
	const { emergencyNumber: number } = useConfig();
	// A tablet cannot dial; the number is on the button to be dialled from another phone.
	const call = () => Linking.openURL(`tel:${number}`).catch(() => {});
	return (
		<Banner
			icon="warning"
			tone="red"
			message={message ?? t("home.danger")}
			action={number && { title: t("home.call", { number }), onPress: call }}
		/>
	);
};
