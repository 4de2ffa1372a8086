import { useTranslation } from "react-i18next";
import { ChoiceRow, PROBLEM_EMBLEMS, Text } from "../../../components";
import { formatDateTime, formatMoney } from "../../../locales/format";

const REVERSAL_EMBLEM = { icon: "refund", tone: "red" };

export const WalletEntry = ({ entry, currency, onPress }) => {
	const { t } = useTranslation();
	const { kind, problemType, amount, createdAt } = entry;
	const reversal = kind === "reversal";
	return (
		<ChoiceRow
			{...(reversal ? REVERSAL_EMBLEM : PROBLEM_EMBLEMS[problemType])}
			size={44}
			title={t(`common.problem.${problemType}`)}
			subtitle={formatDateTime(createdAt)}
			onPress={onPress}
			end={
				<Text variant="row" tone={reversal ? "red" : "green"}>
					{formatMoney(amount, currency)}
				</Text>
			}
		>
			{reversal && (
				<Text variant="small" tone="red">
					{t("provider.wallet.reversal")}
				</Text>
			)}
		</ChoiceRow>
	);
};
