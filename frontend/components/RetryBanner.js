import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "./Banner";
import { OfflineContext } from "./OfflineContext";

/** Shows a failed call's `error`, or nothing. Retry is offered where trying again can help. */
export const ErrorBanner = ({ error, onRetry, retrying }) => {
	const { t } = useTranslation();
	if (!error) return null;
	const retry = { title: t("common.retry"), onPress: onRetry, loading: retrying };
	return (
		<Banner
			role="alert"
			aria-live="polite"
			icon={error.status ? "alert" : "offline"}
			tone={error.status ? "red" : "amber"}
			message={error.message}
			action={onRetry && error.retryable !== false ? retry : undefined}
		/>
	);
};

/** As `ErrorBanner`, and it also shows while the app is offline with no failed call. */
export const RetryBanner = ({ error, ...rest }) => {
	const { t } = useTranslation();
	const offline = useContext(OfflineContext);
	return (
		<ErrorBanner
			error={error ?? (offline && { message: t("common.errors.unreachable") })}
			{...rest}
		/>
	);
};

/** The retry banner of an RTK Query result. */
export const QueryBanner = ({ query }) => (
	<RetryBanner error={query.error} onRetry={query.refetch} retrying={query.isFetching} />
);
