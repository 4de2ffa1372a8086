import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import {
	Button,
	ConfirmDialog,
	ErrorBanner,
	Screen,
	Section,
	showToast,
} from "../../../components";
import { useForm } from "../../../hooks/useForm";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useSaveProfileMutation } from "../../../store/provider";
import { BaseField } from "./BaseField";
import { BusinessFields } from "./BusinessFields";
import { PriceFields } from "./PriceFields";
import { profileFormSchema, profileValues } from "./profileValues";

/** The screen that submits a first profile or edits a `profile`. `children` go above the fields. */
export const ProfileForm = ({
	profile,
	config: { currency, commissionBps },
	submitTitle,
	savedTitle,
	onSaved,
	children,
	...header
}) => {
	const { t } = useTranslation();
	const [save] = useSaveProfileMutation();
	const form = useForm({
		schema: useMemo(() => profileFormSchema(currency), [currency]),
		initialValues: profileValues(profile),
		onSubmit: async body => {
			await save(body).unwrap();
			showToast({ title: savedTitle });
			onSaved?.();
		},
	});

	return (
		<Screen
			{...header}
			footer={
				<>
					<ErrorBanner error={form.error} onRetry={form.submit} />
					<Button title={submitTitle} loading={form.submitting} onPress={form.submit} />
				</>
			}
		>
			{children}
			<Section title={t("provider.profile.business")}>
				<BusinessFields form={form} />
			</Section>
			<Section title={t("provider.profile.prices")}>
				<PriceFields {...{ form, currency, commissionBps }} />
			</Section>
			<Section title={t("provider.profile.area")}>
				<BaseField form={form} />
			</Section>
			<ConfirmDialog {...useLeaveGuard(form)} />
		</Screen>
	);
};
