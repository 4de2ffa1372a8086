import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, ConfirmDialog, showToast, Summary } from "../../../components";
import { useForgetCardMutation } from "../../../store/me";

export const RememberedCard = ({ card }) => {
	const { t } = useTranslation();
	const [asking, setAsking] = useState(false);
	const [forgetCard, { error, isLoading, reset }] = useForgetCardMutation();

	const close = () => {
		setAsking(false);
		reset();
	};
	const forget = async () => {
		if ((await forgetCard()).error) return;
		close();
		showToast({ title: t("account.card.forgotten") });
	};

	if (!card) {
		return (
			<Card>
				<Summary
					icon="card"
					tone="muted"
					title={t("account.card.none")}
					subtitle={t("account.card.noneHint")}
				/>
			</Card>
		);
	}
	return (
		<Card>
			<Summary
				icon="card"
				title={t(card.last4 ? "account.card.known" : "account.card.unknown", {
					last4: card.last4,
				})}
				subtitle={t("account.card.hint")}
			/>
			<Button
				compact
				variant="secondary"
				title={t("account.card.forget")}
				onPress={() => setAsking(true)}
			/>
			<ConfirmDialog
				danger
				visible={asking}
				title={t("account.card.forgetTitle")}
				message={t("account.card.forgetMessage")}
				confirmTitle={t("account.card.forget")}
				loading={isLoading}
				error={error}
				onConfirm={forget}
				onCancel={close}
			/>
		</Card>
	);
};
