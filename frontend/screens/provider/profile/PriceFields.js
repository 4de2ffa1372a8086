import { currencyDecimals, PROBLEM_TYPES, splitPrice } from "@roadside/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner, FormCard, Input, PROBLEM_EMBLEMS, Text } from "../../../components";
import { formatMoney } from "../../../locales/format";
import { servedPriceField } from "./profileValues";

const percent = new Intl.NumberFormat(undefined, {
	style: "percent",
	maximumFractionDigits: 2,
});

const nameOf = type => type && `prices.${type}`;

/** One price for each problem, with what it was read as and what it earns beneath it. */
export const PriceFields = ({ form, currency, commissionBps }) => {
	const { t } = useTranslation();
	const noneGiven = form.errorOf("prices");
	const price = servedPriceField(currency);

	const readingOf = text => {
		const { data: amount, error } = price.safeParse(text);
		if (!amount) return error?.issues[0].message;
		return t("provider.profile.priceRead", {
			price: formatMoney(amount, currency),
			net: formatMoney(splitPrice(amount, commissionBps).providerNet, currency),
		});
	};

	return (
		<FormCard>
			<Text variant="small" tone="muted">
				{t("provider.profile.pricesHint", {
					rate: percent.format(commissionBps / 10_000),
				})}
			</Text>
			{noneGiven && <Banner role="alert" icon="alert" tone="red" message={noneGiven} />}
			{PROBLEM_TYPES.map((type, index) => {
				const field = form.field(
					nameOf(type),
					nameOf(PROBLEM_TYPES[index + 1]) ?? "base",
				);
				return (
					<Input
						key={type}
						{...field}
						ref={control => {
							field.ref(control);
							// With no price at all, the form puts the cursor in the first.
							if (index === 0) form.field("prices").ref(control);
						}}
						label={t(`common.problem.${type}`)}
						icon={PROBLEM_EMBLEMS[type].icon}
						placeholder={t("provider.profile.notServed")}
						hint={readingOf(field.value)}
						inputMode={currencyDecimals(currency) ? "decimal" : "numeric"}
						autoComplete="off"
						end={
							<Text variant="strong" tone="muted" style={styles.currency}>
								{currency}
							</Text>
						}
					/>
				);
			})}
		</FormCard>
	);
};

const styles = StyleSheet.create({
	currency: { paddingRight: 14 },
});
