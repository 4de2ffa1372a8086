import { useTranslation } from "react-i18next";
import { QueryBanner, QueryView, Screen } from "../../components";
import { useGetConfigQuery } from "../../store/config";
import { useGetProfileQuery } from "../../store/provider";
import { isTurnedDown } from "./availability/ApprovalCard";
import { StatusCard } from "./availability/StatusCard";
import { ProfileForm } from "./profile/ProfileForm";

export const ProfileScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const config = useGetConfigQuery();
	const query = useGetProfileQuery();
	const profile = query.data;
	const header = {
		title: t("provider.profile.title"),
		subtitle: t("provider.profile.subtitle"),
	};

	if (!profile || !config.data) {
		return (
			<Screen {...header}>
				<QueryView query={profile ? config : query} />
			</Screen>
		);
	}
	const again = isTurnedDown(profile);
	return (
		<ProfileForm
			{...header}
			profile={profile}
			config={config.data}
			submitTitle={t(again ? "provider.profile.resubmit" : "provider.profile.save")}
			savedTitle={t(again ? "provider.setup.sent" : "provider.profile.saved")}
			onSaved={() => navigation.popTo("Dashboard")}
		>
			<QueryBanner query={query} />
			<StatusCard profile={profile} />
		</ProfileForm>
	);
};
