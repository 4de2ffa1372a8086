import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { IconButton, QueryView, Screen } from "../../components";
import { useDuty } from "../../hooks/useDuty";
import { reloadDashboard } from "../../store/provider";
import { AccountButton } from "./AccountButton";
import { StatusCard } from "./availability/StatusCard";
import { Figures } from "./dashboard/Figures";
import { Prospects } from "./dashboard/Prospects";
import { SubmittedProfile } from "./dashboard/SubmittedProfile";
import { useApprovalToast, useResumeJob } from "./dashboard/useDashboardNews";
import { Work } from "./dashboard/Work";

export const DashboardScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const duty = useDuty();
	const { profile, profileQuery, requestsQuery } = duty;
	useResumeJob(duty);
	useApprovalToast(profile?.status);

	const reload = () => dispatch(reloadDashboard());
	const editProfile = () => navigation.navigate("Profile");
	const query = {
		...profileQuery,
		error: profileQuery.error ?? requestsQuery.error,
		isFetching: profileQuery.isFetching || requestsQuery.isFetching,
		refetch: reload,
	};

	return (
		<Screen
			title={t("provider.dashboard.title")}
			subtitle={profile?.businessName}
			onRefresh={reload}
			actions={
				<>
					<IconButton
						icon="business"
						label={t("provider.profile.title")}
						onPress={editProfile}
					/>
					<AccountButton />
				</>
			}
		>
			<QueryView query={query}>
				{() => (
					<>
						<StatusCard profile={profile} onEdit={editProfile} />
						{profile.status === "pending" ? (
							<SubmittedProfile profile={profile} onEdit={editProfile} />
						) : (
							<>
								<Work {...duty} />
								<Figures profile={profile} />
								<Prospects {...duty} />
							</>
						)}
					</>
				)}
			</QueryView>
		</Screen>
	);
};
