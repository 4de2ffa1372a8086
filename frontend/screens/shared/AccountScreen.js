import { BUSY_STATUSES } from "@roadside/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
	Banner,
	Button,
	Card,
	Chip,
	ConfirmDialog,
	Row,
	Screen,
	Section,
	Summary,
} from "../../components";
import { useSession } from "../../hooks/useSession";
import { useGetMeQuery } from "../../store/me";
import { useGetOpenRequestsQuery } from "../../store/requests";
import { space } from "../../theme";
import { RememberedCard } from "./account/RememberedCard";

export const AccountScreen = () => {
	const { t } = useTranslation();
	const { user, signOut } = useSession();
	const [asking, setAsking] = useState(false);
	const me = useGetMeQuery();
	const open = useGetOpenRequestsQuery(undefined, { skip: user.role !== "provider" });
	const job = open.data?.find(({ status }) => BUSY_STATUSES.includes(status));

	return (
		<Screen
			title={t("account.title")}
			onRefresh={me.refetch}
			footer={
				<Button
					variant="danger"
					icon="signOut"
					title={t("account.signOut.action")}
					onPress={() => setAsking(true)}
				/>
			}
		>
			<Card>
				<Summary icon="person" size={52} title={user.fullName} subtitle={user.phone}>
					<Row style={{ marginTop: space.tight }}>
						<Chip tone="blue" title={t(`account.role.${user.role}`)} />
					</Row>
				</Summary>
			</Card>
			{user.role === "customer" && (
				<Section title={t("account.card.section")}>
					<RememberedCard card={user.rememberedCard} />
				</Section>
			)}
			<ConfirmDialog
				danger
				visible={asking}
				title={t("account.signOut.title")}
				message={t(`account.signOut.${user.role}`)}
				confirmTitle={t("account.signOut.action")}
				onConfirm={signOut}
				onCancel={() => setAsking(false)}
			>
				{job && (
					<Banner
						icon="warning"
						tone="amber"
						title={t("account.signOut.job")}
						message={t("account.signOut.jobHint", { name: job.customer.firstName })}
					/>
				)}
			</ConfirmDialog>
		</Screen>
	);
};
