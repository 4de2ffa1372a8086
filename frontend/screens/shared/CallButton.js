import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { IconButton, showToast } from "../../components";

/** A round button that dials `phone`. A device that cannot call shows the number instead. */
export const CallButton = ({ name, phone }) => {
	const { t } = useTranslation();
	const call = () =>
		Linking.openURL(`tel:${phone}`).catch(() =>
			showToast({
				icon: "phone",
				tone: "amber",
				title: t("provider.call.impossible"),
				message: phone,
			}),
		);
	return (
		<IconButton
			variant="filled"
			icon="call"
			label={t("provider.call.label", { name })}
			onPress={call}
		/>
	);
};
