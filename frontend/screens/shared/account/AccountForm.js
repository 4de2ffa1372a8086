import { Button, ErrorBanner, FormCard, Screen } from "../../../components";

/** The frame of each signed-out form: its fields and button in a card, and `below` under it. */
export const AccountForm = ({ form, submitTitle, below, children, ...header }) => (
	<Screen {...header}>
		<FormCard>
			{children}
			<ErrorBanner error={form.error} onRetry={form.submit} />
			<Button title={submitTitle} loading={form.submitting} onPress={form.submit} />
		</FormCard>
		{below}
	</Screen>
);
