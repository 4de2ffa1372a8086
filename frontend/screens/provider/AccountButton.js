import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components";

export const AccountButton = () => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<IconButton
			icon="person"
			label={t("provider.dashboard.account")}
			onPress={() => navigation.navigate("Account")}
		/>
	);
};
