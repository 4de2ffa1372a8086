import { useTranslation } from "react-i18next";
import { QueryView, Screen } from "../../components";
import { useGetConfigQuery } from "../../store/config";
import { AccountButton } from "./AccountButton";
import { ProfileForm } from "./profile/ProfileForm";

export const ProviderSetupScreen = () => {
	const { t } = useTranslation();
	const config = useGetConfigQuery();
	const header = {
		title: t("provider.setup.title"),
		subtitle: t("provider.setup.subtitle"),
		actions: <AccountButton />,
	};

	// A price cannot be read until the currency is known.
	return config.data ? (
		<ProfileForm
			{...header}
			config={config.data}
			submitTitle={t("provider.setup.submit")}
			savedTitle={t("provider.setup.sent")}
		/>
	) : (
		<Screen {...header}>
			<QueryView query={config} />
		</Screen>
	);
};
