import { useTranslation } from "react-i18next";
import { Button, ErrorBanner, showToast } from "../../../components";

/** Takes the two halves of the mutation that texts a code, and the `body` to send. */
export const ResendButton = ({ mutation: [send, { error, isLoading }], body }) => {
	const { t } = useTranslation();
	const resend = async () => {
		const answer = await send(body);
		if (!answer.error) showToast({ title: t("account.verify.resent") });
	};
	return (
		<>
			<ErrorBanner error={error} />
			<Button
				variant="quiet"
				title={t("account.verify.resend")}
				loading={isLoading}
				onPress={resend}
			/>
		</>
	);
};
