import { PROBLEM_TYPES, PROVIDER_KINDS, VEHICLE_TYPES } from "@roadside/rules";
import { useTranslation } from "react-i18next";
import {
	ChoiceField,
	FormCard,
	Input,
	KIND_EMBLEMS,
	VEHICLE_EMBLEMS,
} from "../../../components";

export const BusinessFields = ({ form }) => {
	const { t } = useTranslation();
	const optionsOf = (values, word, emblems) =>
		values.map(value => ({
			value,
			title: t(`common.${word}.${value}`),
			icon: emblems[value].icon,
		}));

	return (
		<FormCard>
			<Input
				label={t("provider.profile.businessName")}
				hint={t("provider.profile.businessNameHint")}
				icon="business"
				autoCapitalize="words"
				autoCorrect={false}
				{...form.field("businessName", `prices.${PROBLEM_TYPES[0]}`)}
			/>
			<ChoiceField
				label={t("provider.profile.kind")}
				options={optionsOf(PROVIDER_KINDS, "providerKind", KIND_EMBLEMS)}
				{...form.field("kind")}
			/>
			<ChoiceField
				multiple
				label={t("provider.profile.vehicleTypes")}
				options={optionsOf(VEHICLE_TYPES, "vehicleType", VEHICLE_EMBLEMS)}
				{...form.field("vehicleTypes")}
			/>
		</FormCard>
	);
};
