import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "../../components";
import { useSession } from "../../hooks/useSession";

/** What an operator sees on signing in to the phone app by mistake. */
export const OperatorScreen = () => {
	const { t } = useTranslation();
	const { signOut } = useSession();
	return (
		<Screen contentStyle={{ justifyContent: "center" }}>
			<EmptyState
				icon="business"
				title={t("account.operator.title")}
				hint={t("account.operator.hint")}
				action={{ title: t("account.signOut.action"), onPress: signOut }}
			/>
		</Screen>
	);
};
