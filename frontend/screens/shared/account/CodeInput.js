import { useTranslation } from "react-i18next";
import { Input } from "../../../components";
import { type } from "../../../theme";

export const CodeInput = props => {
	const { t } = useTranslation();
	return (
		<Input
			autoFocus
			label={t("account.fields.code")}
			icon="keypad"
			inputMode="numeric"
			autoComplete="one-time-code"
			textStyle={{ ...type.heading, letterSpacing: 6 }}
			{...props}
		/>
	);
};
